/** A missing prerequisite. The message is one line, and says what to do. */
export class SetupError extends Error {}

export const printError = (error: unknown) =>
  console.error(error instanceof SetupError ? error.message : error);
