/** Logs a failure that the app recovers from. */
export function logWarning(message: string, cause?: unknown): void {
  console.warn(message, cause);
}
