/** Log lines hold ids, sizes and reason codes. They never hold names, message text, keys or tokens. */
export interface Logger {
  warn(message: string): void;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
