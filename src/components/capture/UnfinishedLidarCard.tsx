import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { isRingClosed } from '@/domain/capture/coverage';
import { formatDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { useDiscardLidarScan } from '@/hooks/useCaptureMutations';
import { useFeedback } from '@/hooks/useFeedback';
import type { UnfinishedLidarScan } from '@/hooks/useLidarCheckpoint';

import { describeLidarRing } from './describeLidarRing';
import { GuidanceRow } from './GuidanceRow';

function getAdvice({ coverage, canContinue }: UnfinishedLidarScan): string {
  if (isRingClosed(coverage)) return 'The ring is closed. Check the scan to use its outlines.';
  if (canContinue) return 'Continue at the tree to close the ring.';
  return 'It stopped too soon to be continued. Discard it and start afresh.';
}

export function UnfinishedLidarCard({ scan }: { scan: UnfinishedLidarScan }): ReactElement {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const discardScan = useDiscardLidarScan();
  const isClosed = isRingClosed(scan.coverage);
  const facts = `${formatCount(scan.pointCount, 'point')} · ${formatDate(scan.capturedAt)}`;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this scan?',
      message: 'Its points are deleted from this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardScan.mutate();
  }

  return (
    <Card variant="dark">
      <GuidanceRow
        ring={describeLidarRing({ ...scan.coverage, currentSectorIndex: null })}
        guidance={{ title: 'LiDAR scan saved', message: `${facts}\n${getAdvice(scan)}` }}
      />
      <ButtonRow>
        <Button label="Discard" variant="onDark" onPress={confirmDiscard} />
        {scan.canContinue && (
          <Button
            label="Continue scan"
            variant={isClosed ? 'onDark' : 'accent'}
            onPress={() => navigation.navigate('LidarCapture')}
          />
        )}
      </ButtonRow>
      {isClosed && (
        <Button
          label="Check the scan"
          variant="accent"
          onPress={() => navigation.navigate('CaptureReview', { lidarCapturedAt: scan.capturedAt })}
        />
      )}
    </Card>
  );
}
