import type { Rows } from './world';

/** Each feature keeps its rows in a file of its own. */
export const MATRIX: Rows = Object.assign(
  {},
  ...Object.values(import.meta.glob('./*.rows.ts', { eager: true, import: 'default' })),
);
