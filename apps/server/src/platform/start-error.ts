/** Stops the start with a message for the operator, and no stack trace. */
export class StartError extends Error {}
