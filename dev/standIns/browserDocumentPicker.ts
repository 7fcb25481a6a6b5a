import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPickerAdapter } from '@/adapters/documentPicker/documentPickerAdapter';

export const browserDocumentPicker: DocumentPickerAdapter = {
  async pickDocument() {
    const result = await getDocumentAsync({ base64: false });
    const file = result.assets?.[0].file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
