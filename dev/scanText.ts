import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { linesOfText } from '@arriero/core/scan/layout/plainText';
import { fitsOnAPage, parseNote } from '@arriero/core/scan/parseNote';

const LARGEST_FILE_BYTES = 200_000;

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const name = process.argv[2] ?? fail('Usage: npm run scan:text -- FILE');
const path = resolve(process.env.INIT_CWD ?? '', name);
const tooLong = `${name} is too long to be one consignment note.`;

const file = statSync(path, { throwIfNoEntry: false });
if (!file || file.isDirectory()) fail(`There is no file at ${path}.`);
if (file.size > LARGEST_FILE_BYTES) fail(tooLong);

const bytes = readFileSync(path);
const lines = linesOfText(legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252'));
if (!fitsOnAPage(lines)) fail(tooLong);
console.log(JSON.stringify(parseNote(lines), null, 2));
