import { sameContent } from '@arriero/core/hashing';

type Values = Record<string, unknown>;

/** The remote value of each field that both sides changed differently, by field path. */
export type Conflicts = Map<string, unknown>;

const isEqual = (left: unknown, right: unknown) => sameContent([left], [right]);

const isPlainObject = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A three-way merge of form values. `local` wins a conflict, and an array is a single value. */
export function mergeValues<Merged extends Values>(base: Values, local: Values, remote: Merged) {
  const conflicts: Conflicts = new Map();

  function mergeField(path: string[], base: unknown, local: unknown, remote: unknown): unknown {
    if (isPlainObject(base) && isPlainObject(local) && isPlainObject(remote)) {
      const entries = Object.keys(remote).map((key) => [
        key,
        mergeField([...path, key], base[key], local[key], remote[key]),
      ]);
      return Object.fromEntries(entries);
    }
    if (isEqual(local, base)) return remote;
    if (!isEqual(remote, base) && !isEqual(remote, local)) conflicts.set(path.join('.'), remote);
    return local;
  }

  return { merged: mergeField([], base, local, remote) as Merged, conflicts };
}
