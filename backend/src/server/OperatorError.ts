/** Something that the operator can put right. The command line shows the message alone. */
export class OperatorError extends Error {}
