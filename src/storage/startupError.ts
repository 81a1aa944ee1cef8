export type StartupFailure =
  | "keyStoreUnreadable"
  | "databaseUnreadable"
  /** The database exists, but the key that encrypted it does not. */
  | "keysMissing"
  | "databaseTooNew";

export class StartupError extends Error {
  readonly failure: StartupFailure;

  constructor(failure: StartupFailure, cause?: unknown) {
    super(`Start-up failed with ${failure}`, { cause });
    this.failure = failure;
  }
}
