import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { findPendingDecaySections } from '@/domain/assessment/finaliseAssessment';
import { findUnprioritisedDefects } from '@/domain/health';
import type { Priority } from '@/domain/records';
import { getTreeStatus, TREE_STATUS_LABELS } from '@/domain/treeStatus';
import { useCloseWizard } from '@/hooks/useCloseWizard';
import { useDraft } from '@/hooks/useDraft';
import { useFeedback } from '@/hooks/useFeedback';
import { useSession } from '@/hooks/useSession';
import { useWoodStrengthReset } from '@/hooks/useWoodStrengthReset';

import { PrioritySheet } from './PrioritySheet';
import type { ResultProps } from './resultProps';

/** The two ways out of a computed result, and the questions that precede Finalise. */
export function FinaliseActions({ tree, assessment }: ResultProps): ReactElement {
  const { updateAssessment } = useDraft();
  const { requestConfirmation } = useFeedback();
  const closeWizard = useCloseWizard();
  const woodStrength = useWoodStrengthReset(tree);
  const { store } = useSession();
  const [isPrioritySheetOpen, setIsPrioritySheetOpen] = useState(false);
  const unprioritisedDefects = findUnprioritisedDefects(assessment.health);

  function describeStatusChange(): string {
    const summaries = store.database.assessments.listTreeSummaries(tree.id);
    if (summaries.some(({ isFinal, sequence }) => isFinal && sequence > assessment.sequence)) {
      return `A later assessment of ${tree.tag} is already final, so this one will not change its status.`;
    }
    const status = TREE_STATUS_LABELS[getTreeStatus(assessment.safetyFactor)];
    return `The status of ${tree.tag} will be ${status}.`;
  }

  async function confirmAndFinalise(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Finalise this assessment?',
      message: `${describeStatusChange()} A final assessment cannot be changed, but you can re-evaluate the tree at any time.`,
      confirmLabel: 'Finalise',
    });
    if (isConfirmed) closeWizard.mutate('finalise');
  }

  function startFinalising(): void {
    if (unprioritisedDefects.length > 0) setIsPrioritySheetOpen(true);
    else void confirmAndFinalise();
  }

  function choosePriority(priority: Priority): void {
    updateAssessment((draft) => ({ ...draft, health: { ...draft.health, priority } }));
    setIsPrioritySheetOpen(false);
    void confirmAndFinalise();
  }

  return (
    <>
      <ButtonRow>
        <Button
          label="Keep as draft"
          variant="outline"
          onPress={() => closeWizard.mutate('keepAsDraft')}
        />
        <Button
          label="Finalise"
          icon="lock-check-outline"
          isDisabled={woodStrength.isOutdated || findPendingDecaySections(assessment).length > 0}
          isLoading={closeWizard.isPending && closeWizard.variables === 'finalise'}
          onPress={startFinalising}
        />
      </ButtonRow>
      <PrioritySheet
        defects={unprioritisedDefects}
        isOpen={isPrioritySheetOpen}
        onChoose={choosePriority}
        onClose={() => setIsPrioritySheetOpen(false)}
      />
    </>
  );
}
