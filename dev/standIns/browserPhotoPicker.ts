import type { PhotoPickerAdapter } from '@/adapters/photoPicker/photoPickerAdapter';

import { browserDocumentPicker } from './browserDocumentPicker';

/** Asks for a JPEG file in place of both the camera and the photo library. */
export function createBrowserPhotoPicker(isCameraDenied: () => boolean): PhotoPickerAdapter {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && isCameraDenied()) return { outcome: 'cameraDenied' };
      const document = await browserDocumentPicker.pickDocument();
      if (!document) return { outcome: 'cancelled' };
      return { outcome: 'picked', jpegBytes: await document.readBytes() };
    },
  };
}
