import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { describeScanError } from '@/domain/scan/describeScanError';
import type { ScanPreview } from '@/domain/scan/previews';
import { useAttachScan } from '@/hooks/useAttachScan';
import { useFeedback } from '@/hooks/useFeedback';
import type { PickedScanFile } from '@/hooks/useScanFilePicker';
import { useScanImport } from '@/hooks/useScanImport';

import { ReviewPicture } from './ReviewPicture';
import { ScanCorrections } from './ScanCorrections';
import { ScanFigures } from './ScanFigures';
import { ScanLimitNotice } from './ScanLimitNotice';
import { ScanOutlines } from './ScanOutlines';
import { ScanProgress } from './ScanProgress';

const MAX_FILE_NAME_LENGTH = 200;

const STAGE_TITLES = {
  reading: 'Reading the points',
  surveying: 'Finding the trunk',
  measuring: 'Tracing the outlines',
};

interface ScanImportFlowProps {
  file: PickedScanFile;
  onChooseFile: () => void;
}

/** Reads `file`, lets the user check and correct it, and then attaches it to the draft. */
export function ScanImportFlow({ file, onChooseFile }: ScanImportFlowProps): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { review, stage, progress, error } = useScanImport(file);
  const attachScan = useAttachScan();
  const sourceFileName = file.document.name.slice(-MAX_FILE_NAME_LENGTH);
  const chooseAction = { label: 'Choose another file', onPress: onChooseFile };

  function confirmScan({ model, findings }: ScanPreview): void {
    attachScan.mutate(
      { model, findings, method: 'import', sourceFileName },
      {
        onSuccess: () => navigation.goBack(),
        onError: () =>
          showToast('The scan could not be saved. Free some space and try again.', 'error'),
      },
    );
  }

  if (error || !review) {
    return (
      <Screen
        header={<ScreenHeader title="Import a scan" subtitle={sourceFileName} />}
        footer={
          error ? (
            <Button {...chooseAction} />
          ) : (
            <Button label="Cancel" variant="outline" onPress={() => navigation.goBack()} />
          )
        }
      >
        {error ? (
          <EmptyState icon="file-alert-outline" tone="critical" {...describeScanError(error)} />
        ) : (
          <ScanProgress
            title={STAGE_TITLES[stage]}
            message="This runs on your phone and needs no signal."
            progress={progress}
          />
        )}
      </Screen>
    );
  }

  const { preview, isUpdating } = review;
  return (
    <Screen
      header={
        <ScreenHeader
          title="Check the scan"
          subtitle={sourceFileName}
          action={{ ...chooseAction, icon: 'folder-open-outline' }}
        />
      }
      footer={
        <Button
          label="Use this scan"
          icon="check"
          isDisabled={isUpdating}
          isLoading={attachScan.isPending}
          onPress={() => confirmScan(preview)}
        />
      }
    >
      <ReviewPicture review={review} />
      <ScanFigures findings={preview.findings} />
      <ScanCorrections review={review} />
      <ScanOutlines sections={preview.findings.sections} />
      <ScanLimitNotice findings={preview.findings} />
    </Screen>
  );
}
