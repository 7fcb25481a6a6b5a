export type ScanErrorCode =
  | 'fileTooLarge'
  | 'tooManyPoints'
  | 'tooFewPoints'
  | 'implausibleSize'
  | 'unknownFormat'
  | 'compressedLas'
  | 'invalidHeader'
  | 'truncated'
  | 'invalidRow';

export class ScanError extends Error {
  constructor(
    readonly code: ScanErrorCode,
    message: string,
    /** Set when `code` is invalidRow. The first line is 1. */
    readonly lineNumber: number | null = null,
  ) {
    super(message);
  }
}
