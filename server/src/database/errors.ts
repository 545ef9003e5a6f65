import pg from 'pg';

const stateOf = (error: unknown) => (error instanceof pg.DatabaseError && error.code) || '';

export const isUniqueViolation = (error: unknown): error is pg.DatabaseError =>
  stateOf(error) === '23505';

/** Another transaction got there first: a serialization failure or a deadlock. */
export const isLostRace = (error: unknown): boolean => stateOf(error).startsWith('40');

/** PostgreSQL is down, restarting, full or out of reach. */
export function isOutage(error: Error): boolean {
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  return (
    /^(08|53|57)/.test(stateOf(error)) ||
    // The driver gives its own connection errors no code.
    /ECONN|EPIPE|ETIMEDOUT|Connection terminated|not queryable|trying to connect/.test(
      error.message,
    )
  );
}
