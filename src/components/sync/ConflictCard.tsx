import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useFeedback } from '@/hooks/useFeedback';
import { useDismissConflict } from '@/hooks/useSyncMutations';
import type { Conflict } from '@/services/sync/syncActivity';

import { OpenTreeButton } from './OpenTreeButton';
import { ProblemCard } from './ProblemCard';
import { SAVE_FAILED_MESSAGE } from './syncTexts';

function describeConflict({ kind, tree }: Conflict): { title: string; message: string } {
  const tag = tree?.tag ?? 'a deleted tree';
  switch (kind) {
    case 'keptAsCopy':
      return {
        title: 'Your version was kept as a copy',
        message: `Another device had already finalised or discarded this assessment of ${tag}. Yours is now a separate assessment.`,
      };
    case 'treeReplaced':
      return {
        title: 'Your edit was replaced',
        message: `Another device edited ${tag} after you did, so its details were kept.`,
      };
    case 'discardRefused':
      return {
        title: 'A discarded draft was kept',
        message: `Another device had already finalised this assessment of ${tag}, so it stays in the tree’s history.`,
      };
  }
}

export function ConflictCard({ conflict }: { conflict: Conflict }): ReactElement {
  const { mutate: dismissConflict } = useDismissConflict();
  const { showToast } = useFeedback();

  function handleDismiss(): void {
    dismissConflict(conflict.recordId, { onError: () => showToast(SAVE_FAILED_MESSAGE, 'error') });
  }

  return (
    <ProblemCard icon="devices" tone="monitor" {...describeConflict(conflict)}>
      {conflict.tree && <OpenTreeButton treeId={conflict.tree.id} />}
      <Button label="Dismiss" onPress={handleDismiss} />
    </ProblemCard>
  );
}
