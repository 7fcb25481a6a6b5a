export interface CrashReporterAdapter {
  /** Reports the class and stack frames of a caught `error`, never its message. */
  reportError(error: unknown): void;
}
