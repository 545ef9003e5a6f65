/** Something to mend on this machine. The message is one line, and says what to do. */
export class SetupError extends Error {}
