import { createStore, useStore } from 'zustand';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { createDocumentSource, type ScanSource } from '@/services/scans/scanSources';

import { useAdapters } from './useAdapters';
import { useFeedback } from './useFeedback';

interface PickedScanFile {
  source: ScanSource;
  document: PickedDocument;
}

interface ScanFilePicker {
  pickedFile: PickedScanFile | null;
  /** Resolves with whether the user chose a file. */
  pickFile(): Promise<boolean>;
}

/** A document is not serialisable, so it reaches the import screen here and not as a route param. */
const pickedFileStore = createStore<{ pickedFile: PickedScanFile | null }>(() => ({
  pickedFile: null,
}));

export function useScanFilePicker(): ScanFilePicker {
  const { documentPicker } = useAdapters();
  const { showToast } = useFeedback();
  const { pickedFile } = useStore(pickedFileStore);

  async function pickFile(): Promise<boolean> {
    try {
      const document = await documentPicker.pickDocument();
      if (document)
        pickedFileStore.setState({
          pickedFile: { source: createDocumentSource(document), document },
        });
      return document !== null;
    } catch {
      showToast('The file could not be opened. Try again.', 'error');
      return false;
    }
  }

  return { pickedFile, pickFile };
}
