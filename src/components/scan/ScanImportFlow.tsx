import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { getScanTitle } from '@/domain/capture/getScanTitle';
import type { ScanPreview } from '@/domain/scan/previews';
import { useAttachScan } from '@/hooks/useAttachScan';
import { useFeedback } from '@/hooks/useFeedback';
import { useScanImport } from '@/hooks/useScanImport';
import type { ScanSource } from '@/services/scans/scanSources';

import { ReviewPicture } from './ReviewPicture';
import { ScanCorrections } from './ScanCorrections';
import { ScanFigures } from './ScanFigures';
import { ScanLimitNotice } from './ScanLimitNotice';
import { ScanOutlines } from './ScanOutlines';
import { ScanProgress } from './ScanProgress';

const STAGE_TITLES = {
  reading: 'Reading the points',
  surveying: 'Finding the trunk',
  measuring: 'Tracing the outlines',
};

export interface ImportFailure {
  state: ComponentProps<typeof EmptyState>;
  button: ButtonProps;
}

interface ScanImportFlowProps {
  /** Shown until there is a preview. */
  title: string;
  source: ScanSource;
  headerAction?: HeaderAction;
  describeFailure: (error: Error) => ImportFailure;
}

/** Reads `source`, lets the user check and correct it, and then attaches it to the draft. */
export function ScanImportFlow({
  title,
  source,
  headerAction,
  describeFailure,
}: ScanImportFlowProps): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { review, stage, progress, error } = useScanImport(source);
  const attachScan = useAttachScan();
  const subtitle = getScanTitle(source);
  const failure = error && describeFailure(error);

  function confirmScan({ model, findings }: ScanPreview): void {
    attachScan.mutate(
      { model, findings, source },
      {
        onSuccess: () => navigation.goBack(),
        onError: () =>
          showToast('The scan could not be saved. Free some space and try again.', 'error'),
      },
    );
  }

  if (failure || !review) {
    return (
      <Screen
        header={<ScreenHeader title={title} subtitle={subtitle} />}
        footer={
          failure ? (
            <Button {...failure.button} />
          ) : (
            <Button label="Cancel" variant="outline" onPress={() => navigation.goBack()} />
          )
        }
      >
        {failure ? (
          <EmptyState {...failure.state} />
        ) : (
          <ScanProgress
            title={STAGE_TITLES[stage]}
            message="You can check the result before anything changes."
            progress={progress}
          />
        )}
      </Screen>
    );
  }

  const { preview, isUpdating } = review;
  return (
    <Screen
      header={<ScreenHeader title="Check the scan" subtitle={subtitle} action={headerAction} />}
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
      <ScanCorrections review={review} isOrientationKnown={source.method !== 'import'} />
      <ScanOutlines sections={preview.findings.sections} />
      <ScanLimitNotice findings={preview.findings} />
    </Screen>
  );
}
