export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { outcome: 'picked'; jpegBytes: Uint8Array } | { outcome: 'cancelled' | 'cameraDenied' };

export interface PhotoPickerAdapter {
  /** Opens the system camera or photo library. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
