/** A mistake that whoever runs the command can put right. It is printed without a stack. */
export class OperatorError extends Error {}
