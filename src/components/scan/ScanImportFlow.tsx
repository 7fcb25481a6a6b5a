import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressState } from '@/components/ui/ProgressState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { getScanTitle } from '@/domain/capture/getScanTitle';
import type { ScanPreview } from '@/domain/scan/previews';
import { useAttachScan } from '@/hooks/useAttachScan';
import { useFeedback } from '@/hooks/useFeedback';
import { useScanImport } from '@/hooks/useScanImport';
import type { ScanSource } from '@/services/scans/scanSources';

import { CrownSheet } from './CrownSheet';
import { ReviewPicture } from './ReviewPicture';
import { ScanCorrections } from './ScanCorrections';
import { ScanFigures } from './ScanFigures';
import { ScanLimitNotice } from './ScanLimitNotice';
import { ScanOutlines } from './ScanOutlines';
import { UnitQuestion } from './UnitQuestion';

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
  const state = useScanImport(source);
  const attachScan = useAttachScan();
  const [isCrownSheetOpen, setIsCrownSheetOpen] = useState(false);
  const subtitle = getScanTitle(source);
  const header = <ScreenHeader title={title} subtitle={subtitle} />;

  function confirmScan({ model, findings }: ScanPreview, isCrownWhole: boolean): void {
    setIsCrownSheetOpen(false);
    attachScan.mutate(
      { model, source, findings: isCrownWhole ? findings : { ...findings, crown: null } },
      {
        onSuccess: () => navigation.goBack(),
        onError: () =>
          showToast('The scan could not be saved. Free some space and try again.', 'error'),
      },
    );
  }

  if (state.status === 'failed') {
    const failure = describeFailure(state.error);
    return (
      <Screen header={header} footer={<Button {...failure.button} />}>
        <EmptyState {...failure.state} />
      </Screen>
    );
  }

  if (state.status === 'needsUnit') {
    return (
      <Screen header={<ScreenHeader title={title} subtitle={subtitle} action={headerAction} />}>
        <UnitQuestion candidates={state.candidates} onSelect={state.selectOrientation} />
      </Screen>
    );
  }

  if (state.status !== 'ready') {
    return (
      <Screen
        header={header}
        footer={<Button label="Cancel" variant="outline" onPress={() => navigation.goBack()} />}
      >
        <ProgressState
          icon="cube-scan"
          title={STAGE_TITLES[state.status]}
          message="Nothing changes until you confirm it."
          progress={state.progress}
        />
      </Screen>
    );
  }

  const { review } = state;
  const { preview, isUpdating } = review;
  const { crown } = preview.findings;
  const isOrientationKnown = source.method !== 'import';
  const mayBeInverted = preview.model.mayBeInverted && !isOrientationKnown && !isUpdating;
  return (
    <Screen
      header={<ScreenHeader title="Check the scan" subtitle={subtitle} action={headerAction} />}
      footer={
        <Button
          label="Use this scan"
          icon="check"
          isDisabled={isUpdating}
          isLoading={attachScan.isPending}
          onPress={() => (crown ? setIsCrownSheetOpen(true) : confirmScan(preview, false))}
        />
      }
    >
      <ReviewPicture review={review} />
      <ScanFigures findings={preview.findings} />
      {mayBeInverted ? (
        <Banner
          message="Is the scan upside down?"
          detail="Its trunk is wider at the top."
          action={{ label: 'Turn it over', onPress: review.invertScan }}
        />
      ) : (
        <ScanLimitNotice findings={preview.findings} />
      )}
      <ScanCorrections review={review} isOrientationKnown={isOrientationKnown} />
      <ScanOutlines sections={preview.findings.sections} />
      {crown && (
        <CrownSheet
          crown={crown}
          preview={preview}
          isOpen={isCrownSheetOpen}
          onClose={() => setIsCrownSheetOpen(false)}
          onAnswer={(isWhole) => confirmScan(preview, isWhole)}
        />
      )}
    </Screen>
  );
}
