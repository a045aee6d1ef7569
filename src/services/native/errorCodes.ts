/** Returns the code with which a native module rejected, or '' if `error` has none. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
