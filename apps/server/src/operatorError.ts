/** A failure that the operator can put right. Its message is printed without a stack. */
export class OperatorError extends Error {}

/** From the file system, zlib, SQLite or a parser, as opposed to a bug. */
export function isSystemError(error: unknown): error is Error & { code: string } {
  return error instanceof Error && 'code' in error && !String(error.code).startsWith('ERR_');
}
