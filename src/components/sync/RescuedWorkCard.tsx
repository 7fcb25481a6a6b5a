import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { formatTreeTitle } from '@/domain/inventory/describeTree';
import { formatCount } from '@/domain/numbers';
import { useFeedback } from '@/hooks/useFeedback';
import { useDiscardRescuedWork, useRestoreRescuedWork } from '@/hooks/useSyncMutations';
import type { RescuedWork } from '@/services/sync/syncActivity';

import { ProblemCard } from './ProblemCard';
import { SAVE_FAILED_MESSAGE } from './syncTexts';
import { TagForm } from './TagForm';

function describeRescue({ tree, isTreeDeleted }: RescuedWork): string {
  const treeName = formatTreeTitle(tree);
  return isTreeDeleted
    ? `${treeName} was deleted on another device while you were working on it. You can save that work under a new tree.`
    : `Another device changed or discarded the draft of ${treeName} that you were working on. You can save your version as a new assessment.`;
}

export function RescuedWorkCard({ work }: { work: RescuedWork }): ReactElement {
  const [isChoosingTag, setIsChoosingTag] = useState(false);
  const restoration = useRestoreRescuedWork();
  const { mutate: discardWork } = useDiscardRescuedWork();
  const { showToast, requestConfirmation } = useFeedback();
  const countText = formatCount(work.assessmentCount, 'assessment');
  const reportFailure = (): void => showToast(SAVE_FAILED_MESSAGE, 'error');

  async function saveUnderTag(tag: string): Promise<void> {
    await restoration.mutateAsync({ ...work.tree, tag });
    showToast(`Saved under ${tag}`, 'success');
  }

  function handleSave(): void {
    if (work.isTreeDeleted) setIsChoosingTag(true);
    else saveUnderTag(work.tree.tag).catch(reportFailure);
  }

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${countText}?`,
      message: 'This work exists only on this phone. You can’t get it back.',
      confirmLabel: 'Discard for good',
      isDestructive: true,
    });
    if (isConfirmed) discardWork(work.tree.id, { onError: reportFailure });
  }

  return (
    <>
      <ProblemCard
        icon="lifebuoy"
        tone="monitor"
        title={`${countText} to save or discard`}
        message={describeRescue(work)}
      >
        <Button label="Discard" variant="outline" onPress={handleDiscard} />
        <Button label="Save" isLoading={restoration.isPending} onPress={handleSave} />
      </ProblemCard>
      <Sheet
        title="Save under a new tree"
        isOpen={isChoosingTag}
        onClose={() => setIsChoosingTag(false)}
      >
        <TagForm
          initialTag={work.tree.tag}
          hint="The new tree gets the species, position and site of the deleted one."
          submitLabel="Save tree"
          saveTag={saveUnderTag}
        />
      </Sheet>
    </>
  );
}
