import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useGuideAction } from '@/components/guides/useGuideAction';
import { Banner } from '@/components/ui/Banner';
import { LiveScene } from '@/components/viewer/LiveScene';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { ViewerPanel } from '@/components/viewer/ViewerPanel';
import { isRingClosed } from '@/domain/capture/coverage';
import { describeLidarRange, getLidarGuidance } from '@/domain/capture/lidarGuidance';
import { formatCount, formatPercent } from '@/domain/numbers';
import { useAdapters } from '@/hooks/useAdapters';
import { useDraft } from '@/hooks/useDraft';
import { useLidarSession } from '@/hooks/useLidarSession';
import { useTree } from '@/hooks/useTree';
import { useUnits } from '@/hooks/useUnits';
import { useUnsavedEditGuard } from '@/hooks/useUnsavedEditGuard';
import type { LidarRecorder } from '@/services/capture/lidarRecorder';

import { CaptureNote } from './CaptureNote';
import { describeLidarRing } from './describeLidarRing';
import { GuidanceRow } from './GuidanceRow';
import { LidarButtons } from './LidarButtons';
import { useOpenRingRefusal } from './useOpenRingRefusal';
import { Viewfinder } from './Viewfinder';

function formatDuration(durationS: number): string {
  const seconds = String(Math.floor(durationS % 60)).padStart(2, '0');
  return `${Math.floor(durationS / 60)}:${seconds}`;
}

export function LidarCapture({ recorder }: { recorder: LidarRecorder }): ReactElement {
  const navigation = useNavigation();
  const { DepthPreview } = useAdapters().depthScanner;
  const refuseOpenRing = useOpenRingRefusal();
  const { data: tree } = useTree(useDraft().assessment.treeId);
  const units = useUnits();
  const guideAction = useGuideAction('scan');
  const state = useLidarSession(recorder);
  const { allowNavigation } = useUnsavedEditGuard(state.hasSaveFailed);
  const { phase, coverage } = state;
  const pointCount = state.barkVoxelCount + state.surroundingsVoxelCount;
  const resumeScan = (): void => recorder.resumeScan();

  async function finishScan(): Promise<void> {
    const isSaved = await recorder.pauseScan();
    if (!isSaved) return;
    if (isRingClosed(coverage)) {
      const lidarCapturedAt = new Date().toISOString();
      allowNavigation();
      navigation.dispatch(StackActions.replace('CaptureReview', { lidarCapturedAt }));
      return;
    }
    const shouldContinue = await refuseOpenRing(
      `Only ${formatPercent(coverage.fraction)} of the trunk is scanned. The unseen side could hide a cavity, so it gives no outline yet.`,
    );
    if (shouldContinue) resumeScan();
  }

  return (
    <ViewerFrame
      title={`Scanning ${tree?.tag ?? 'the tree'}`}
      subtitle={`${formatCount(pointCount, 'point')} · ${formatDuration(state.durationS)}`}
      action={guideAction}
      scene={
        // The ring and the guidance are enough to finish a scan that cannot be drawn.
        <ErrorBoundary fallback={null}>
          {pointCount > 0 && <LiveScene recorder={recorder} />}
        </ErrorBoundary>
      }
    >
      <Viewfinder isCompact={pointCount > 0 && state.trackingState !== 'lost'}>
        <DepthPreview />
      </Viewfinder>
      <ViewerPanel tools={phase === 'ready' && <CaptureNote text={describeLidarRange(units)} />}>
        {state.hasSaveFailed && (
          <Banner
            tone="critical"
            message="The points are not saved"
            detail="Free some space on this phone."
          />
        )}
        <GuidanceRow ring={describeLidarRing(coverage)} guidance={getLidarGuidance(state, units)} />
        <LidarButtons
          status={state}
          onResume={resumeScan}
          onPause={() => void recorder.pauseScan()}
          onFinish={() => void finishScan()}
        />
      </ViewerPanel>
    </ViewerFrame>
  );
}
