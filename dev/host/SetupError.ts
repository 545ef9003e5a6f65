/** Something to mend on this machine. The message is one line, and says what to do. */
export class SetupError extends Error {}

export const explain = (error: unknown) =>
  console.error(error instanceof SetupError ? error.message : error);
