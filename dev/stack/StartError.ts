/** Why the stack could not start or go on, in one line that says what to do. */
export class StartError extends Error {}
