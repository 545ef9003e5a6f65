import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

// Proves from their source maps that the exported phone bundles hold the product alone.

const PRODUCT = /^\/?(mobile|core|node_modules)\//;
const TOOLING = /\.test\.tsx?$|node_modules\/(@arriero|react-native-web|react-dom)\//;
/** Metro's own prelude and shims, which have no file. */
const GENERATED = /^(__prelude__|\0|require-)/;

for (const system of ['android', 'ios']) {
  const directory = new URL(`../mobile/dist/_expo/static/js/${system}/`, import.meta.url);
  const sources: string[] = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(new URL(name, directory), 'utf8')).sources)
    .filter((source) => !GENERATED.test(source));

  assert(
    sources.some((source) => source.endsWith('mobile/services/device/nativeDevice.ts')),
    `The ${system} bundle lacks the native adapters`,
  );
  const unexpectedSources = sources.filter(
    (source) => !PRODUCT.test(source) || TOOLING.test(source),
  );
  assert(
    unexpectedSources.length === 0,
    `The ${system} bundle must not hold: ${unexpectedSources.join(', ')}`,
  );
  console.log(`${system}: ${sources.length} modules, none from dev/ or test/`);
}
