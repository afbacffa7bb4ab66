/** Returns the `code` that native modules and API errors carry, such as `ERR_REQUEST_CANCELED`. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : undefined;
}
