import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { JobCard } from '@/components/capture/JobCard';
import { UnfinishedLidarCard } from '@/components/capture/UnfinishedLidarCard';
import { ScanMethods } from '@/components/scan/ScanMethods';
import { ScanSourceCard } from '@/components/scan/ScanSourceCard';
import { StoredScanPreview } from '@/components/scan/StoredScanPreview';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NextStepButton } from '@/components/wizard/NextStepButton';
import { WizardStepScreen } from '@/components/wizard/WizardStepScreen';
import { useDraft } from '@/hooks/useDraft';
import { useJobScans } from '@/hooks/useJobScans';
import { useUnfinishedLidarScan } from '@/hooks/useLidarCheckpoint';
import { useScan } from '@/hooks/useScan';

export function GeometryScanScreen(): ReactElement {
  const navigation = useNavigation();
  const { assessment } = useDraft();
  const scanId = assessment.scanIds.at(-1);
  const { data: scan } = useScan(scanId);
  const lidarScan = useUnfinishedLidarScan();
  const jobScans = useJobScans();

  const pendingCaptures = (
    <>
      {lidarScan && <UnfinishedLidarCard scan={lidarScan} />}
      {jobScans.map((jobScan) => (
        <JobCard key={jobScan.scan.id} {...jobScan} />
      ))}
    </>
  );

  if (!scanId) {
    return (
      <WizardStepScreen step="GeometryScan">
        {pendingCaptures}
        <ScanMethods hasPendingCapture={lidarScan !== null || jobScans.length > 0} />
      </WizardStepScreen>
    );
  }

  const openViewer = (): void =>
    navigation.navigate('Viewer', { treeId: assessment.treeId, assessmentId: assessment.id });
  return (
    <WizardStepScreen
      step="GeometryScan"
      footer={
        <ButtonRow>
          <Button
            label="Open in 3D"
            icon="rotate-3d-variant"
            variant="outline"
            onPress={openViewer}
          />
          <NextStepButton step="GeometryScan" isCompact />
        </ButtonRow>
      }
    >
      {pendingCaptures}
      <ScanSourceCard scan={scan} />
      <StoredScanPreview scanId={scanId} />
    </WizardStepScreen>
  );
}
