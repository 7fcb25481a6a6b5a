import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScanMethods } from '@/components/scan/ScanMethods';
import { ScanSourceCard } from '@/components/scan/ScanSourceCard';
import { StoredScanPreview } from '@/components/scan/StoredScanPreview';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { NextStepButton } from '@/components/wizard/NextStepButton';
import { WizardStepScreen } from '@/components/wizard/WizardStepScreen';
import { useDraft } from '@/hooks/useDraft';
import { useScan } from '@/hooks/useScan';

export function GeometryScanScreen(): ReactElement {
  const navigation = useNavigation();
  const { assessment } = useDraft();
  const scanId = assessment.scanIds.at(-1);
  const { data: scan } = useScan(scanId);

  if (!scanId) {
    return (
      <WizardStepScreen step="GeometryScan">
        <ScanMethods />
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
      <ScanSourceCard scan={scan} />
      <StoredScanPreview scanId={scanId} />
    </WizardStepScreen>
  );
}
