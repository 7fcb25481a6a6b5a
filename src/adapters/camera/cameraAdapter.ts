import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface Photo {
  jpegBytes: Uint8Array;
  widthPx: number;
  heightPx: number;
}

export interface CameraHandle {
  /** Call it only after the preview's `onReady`. */
  takePhoto(): Promise<Photo>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  onReady?: () => void;
}

export interface CameraAdapter {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent with the rear camera's picture. Mount at most one at a time. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
