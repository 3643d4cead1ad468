/** A failure that the operator can put right. Its message is printed without a stack. */
export class OperatorError extends Error {}
