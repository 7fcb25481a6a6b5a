export const A4_PAGE = { widthPt: 595, heightPt: 842, marginPt: 42 };

export interface PrintedDocument {
  bytes: Uint8Array;
  mimeType: string;
  fileExtension: string;
}

export interface PrinterAdapter {
  /** Returns a data URI of the local JPEG at `fileUri`, since printed HTML cannot load files. */
  inlinePhoto(fileUri: string): Promise<string>;
  /** Lays out `html` on A4 pages. */
  printDocument(html: string): Promise<PrintedDocument>;
}
