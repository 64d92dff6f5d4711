/** A fault in how the server is set up or called. Its message is the one line that the command prints. */
export class OperatorError extends Error {}
