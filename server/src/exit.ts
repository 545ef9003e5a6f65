function messageOf(error: unknown): string {
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Ends a command with one line that an operator can act on. */
export function exitWith(heading: string, error: unknown): never {
  console.error(`${heading}: ${messageOf(error)}`);
  process.exit(1);
}
