import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { getScanTitle } from '@/domain/capture/getScanTitle';
import { formatDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import type { Scan } from '@/domain/records';
import { removeScans } from '@/domain/scan/applyScan';
import { useDraft } from '@/hooks/useDraft';
import { useFeedback } from '@/hooks/useFeedback';

import { useScanMethods } from './useScanMethods';

/** Names the draft's scan, and replaces or removes it. `scan` is null until its record has synced. */
export function ScanSourceCard({ scan }: { scan: Scan | null }): ReactElement {
  const { assessment, editInputs } = useDraft();
  const { requestConfirmation } = useFeedback();
  const methods = useScanMethods();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCarriedOver = scan !== null && scan.assessmentId !== assessment.id;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this scan?',
      message: isCarriedOver
        ? 'It stays with the earlier assessment. The carried-over outlines and measurements stay here.'
        : 'Its measurements and outlines go too. Sections with your edits, bark or decay stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) editInputs(removeScans);
  }

  return (
    <>
      {isCarriedOver && (
        <Banner
          icon="history"
          message={`Carried over from ${formatDate(scan.capturedAt)}`}
          detail="Scan the tree again to record its growth."
        />
      )}
      <ListCard>
        <ListRow
          icon="cube-scan"
          title={scan ? getScanTitle(scan) : 'Scan'}
          subtitle={
            scan
              ? `${formatCount(scan.pointCount, 'point')} · ${formatDate(scan.capturedAt)}`
              : 'Added on another device'
          }
          trailing={
            <TextButton
              label="Change"
              accessibilityLabel="Replace or remove the scan"
              onPress={() => setIsSheetOpen(true)}
            />
          }
        />
      </ListCard>
      <ActionSheet
        title="Replace or remove the scan"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          ...methods,
          {
            title: 'Remove the scan',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
}
