/** Log lines hold ids, sizes and reason codes. They never hold names, message text, keys or tokens. */
export interface Logger {
  warn(message: string): void;
}

/** An error's message can quote a path or a name, so logs get only its code or class. */
export function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) return "unknown error";
  return "code" in error ? String(error.code) : error.name;
}
