/** Why the stack could not start, in one line that says what to do. */
export class StartError extends Error {}
