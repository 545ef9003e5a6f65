/** Packages that ship JSX or ES modules alone, so Babel must read them too. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@noble',
  '@scure',
  '@remix-run',
  '@reduxjs',
  'react-redux',
  'immer',
];

const project = (system) => ({
  preset: `jest-expo/${system}`,
  roots: ['<rootDir>', '<rootDir>/../test/native'],
  setupFiles: [
    '<rootDir>/../test/native/emulateHermes.ts',
    '<rootDir>/../test/native/mockNativeModules.ts',
  ],
  testMatch: ['**/*.test.tsx'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  clearMocks: true,
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
