import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDraft } from '@/hooks/useDraft';
import { useFeedback } from '@/hooks/useFeedback';
import { useTree } from '@/hooks/useTree';

/** Says why edits to the open draft are not being saved as usual. */
export function DraftNotices(): ReactElement | null {
  const { assessment, saveState, flush } = useDraft();
  const { data: tree } = useTree(assessment.treeId);
  const { showToast } = useFeedback();

  if (saveState === 'failed') {
    return (
      <Banner
        tone="critical"
        message="Your last change is not saved"
        detail="The phone may be out of storage."
        action={{
          label: 'Retry',
          onPress: () => flush().catch(() => showToast('Still not saved', 'error')),
        }}
      />
    );
  }
  if (!tree) {
    return (
      <Banner
        message="This tree was deleted on another device"
        detail="Your work is kept. Save it under a new tree from Settings, Sync."
      />
    );
  }
  if (assessment.state === 'final') {
    return (
      <Banner
        tone="primary"
        icon="lock-outline"
        message="This assessment is final and cannot be changed."
      />
    );
  }
  return null;
}
