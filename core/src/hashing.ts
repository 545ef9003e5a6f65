import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import isDeepEqual from 'fast-deep-equal';
import { stringify } from 'safe-stable-stringify';

/** JSON with sorted keys and no white space, so that equal content gives equal bytes. */
export const canonicalJson = (value: object): string => stringify(value);

export const hashContent = (value: object): string =>
  bytesToHex(sha256(utf8ToBytes(canonicalJson(value))));

/** Equal as JSON. Deep equality implies that, and is several times faster to check. */
export const sameContent = (left: object, right: object): boolean =>
  isDeepEqual(left, right) || canonicalJson(left) === canonicalJson(right);
