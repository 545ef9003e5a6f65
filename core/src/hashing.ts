import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify } from 'safe-stable-stringify';

/** JSON with sorted keys and no white space, so that equal content gives equal bytes. */
export const canonicalJson = (value: object): string => stringify(value);

export const hashContent = (value: object): string =>
  bytesToHex(sha256(utf8ToBytes(canonicalJson(value))));

export const sameContent = (left: object, right: object): boolean =>
  canonicalJson(left) === canonicalJson(right);
