import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPickerAdapter } from './documentPickerAdapter';

export const nativeDocumentPicker: DocumentPickerAdapter = {
  async pickDocument() {
    // PLY, LAS and XYZ have no MIME type that both platforms know, so every file is selectable.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
