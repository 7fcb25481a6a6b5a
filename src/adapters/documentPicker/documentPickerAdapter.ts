export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Decodes the file as UTF-8, with U+FFFD for each invalid sequence. */
  readText(): Promise<string>;
}

export interface DocumentPickerAdapter {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
