const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,component,context}/**/*.tsx')],
  presets: [require('nativewind/preset'), require('@arriero/core/tailwindPreset.json')],
  // There is one theme, made for sunlight, whatever the phone's own is.
  darkMode: 'class',
  theme: {
    // Android picks a bundled font by its family name alone, so each weight is a family.
    fontFamily: {
      inter: 'Inter_500Medium',
      'inter-bold': 'Inter_700Bold',
      'inter-heavy': 'Inter_800ExtraBold',
    },
    fontSize: {
      tab: ['14px', '18px'],
      small: ['16px', '21px'],
      body: ['18px', '24px'],
      lead: ['20px', '25px'],
      title: ['22px', '28px'],
      headline: ['24px', '30px'],
      display: ['30px', '36px'],
      logo: ['48px', '56px'],
    },
  },
};
