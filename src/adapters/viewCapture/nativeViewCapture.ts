import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureAdapter } from './viewCaptureAdapter';

export const nativeViewCapture: ViewCaptureAdapter = {
  async capturePng(view) {
    // Without `useRenderInContext`, iOS returns a blank image of a large view.
    const location = await captureRef(view, { format: 'png', useRenderInContext: true });
    // iOS returns a path and Android a URI.
    const file = new File(Platform.OS === 'ios' ? `file://${location}` : location);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
