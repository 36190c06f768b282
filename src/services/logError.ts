/**
 * Writes a handled error to the device log. A database error's own message lists the statement's
 * parameters, which are health data, so its cause is logged instead.
 */
export function logError(error: unknown): void {
  console.warn(String(error instanceof Error && error.cause ? error.cause : error));
}
