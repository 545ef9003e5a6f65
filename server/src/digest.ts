import { hash } from 'node:crypto';
import { canonicalJson } from '@arriero/core/hashing';

export const sha256 = (content: string | Buffer): string => hash('sha256', content);

/** The same digest as core's `hashContent`, in half the time. */
export const hashContentNatively = (value: object): string => sha256(canonicalJson(value));
