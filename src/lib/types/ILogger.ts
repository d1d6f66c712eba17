/** The on-device destination of every caught error. It holds none of the user's text. */
export interface ILogger {
  /** `operation` is a constant that names the failed call, such as `refillAlerts`. Never throws. */
  logError(operation: string, error: unknown): void;
  /** Returns the latest entries as JSON, oldest first. */
  readLog(): string;
}
