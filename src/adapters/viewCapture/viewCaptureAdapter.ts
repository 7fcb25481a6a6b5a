import type { View } from 'react-native';

export interface ViewCaptureAdapter {
  /** Draws the whole of a mounted `view`, which may be off screen and taller than the screen. */
  capturePng(view: View): Promise<Uint8Array>;
}
