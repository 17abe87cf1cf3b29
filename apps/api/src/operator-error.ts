/** A failure that the person at the command line can fix. It is printed without a stack. */
export class OperatorError extends Error {}
