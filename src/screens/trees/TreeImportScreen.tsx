import { type ReactElement, useState } from 'react';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { ImportIntroduction } from '@/components/trees/import/ImportIntroduction';
import { ImportReview } from '@/components/trees/import/ImportReview';
import { useAdapters } from '@/hooks/useAdapters';
import { useFeedback } from '@/hooks/useFeedback';

export function TreeImportScreen(): ReactElement {
  const { documentPicker } = useAdapters();
  const { showToast } = useFeedback();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  // A corrected file has the same name, so the count is what restarts the review.
  const [pickCount, setPickCount] = useState(0);

  async function chooseFile(): Promise<void> {
    try {
      const pickedDocument = await documentPicker.pickDocument();
      if (!pickedDocument) return;
      setDocument(pickedDocument);
      setPickCount(pickCount + 1);
    } catch {
      showToast('The file could not be opened. Try again.', 'error');
    }
  }

  if (!document) return <ImportIntroduction onChooseFile={chooseFile} />;
  return (
    <ImportReview
      key={pickCount}
      document={document}
      onChooseFile={chooseFile}
      onCancel={() => setDocument(null)}
    />
  );
}
