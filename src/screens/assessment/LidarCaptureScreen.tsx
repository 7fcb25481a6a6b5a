import { useNavigation } from '@react-navigation/native';
import { useId, type ReactElement } from 'react';

import { CaptureGate } from '@/components/capture/CaptureGate';
import { LidarCapture } from '@/components/capture/LidarCapture';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { useDraftSubtitle } from '@/hooks/useDraftSubtitle';
import { useLidarCheckpoint } from '@/hooks/useLidarCheckpoint';
import { useTaskQuery } from '@/hooks/useTaskQuery';
import { openLidarRecorder } from '@/services/capture/lidarRecorder';

const TITLE = 'LiDAR scan';

export function LidarCaptureScreen(): ReactElement {
  const navigation = useNavigation();
  const subtitleProps = useDraftSubtitle();
  const checkpoint = useLidarCheckpoint();
  const { data: recorder, isError } = useTaskQuery({
    queryKey: ['lidarRecorders', useId()],
    run: (options) => openLidarRecorder(checkpoint, options),
  });

  if (recorder) {
    return (
      <CaptureGate title={TITLE}>
        <LidarCapture recorder={recorder} />
      </CaptureGate>
    );
  }
  return (
    <ViewerFrame title={TITLE} {...subtitleProps}>
      {isError ? (
        <EmptyState
          icon="file-alert-outline"
          tone="critical"
          title="Can’t open the saved scan"
          message="Close other apps and try again, or discard it and scan afresh."
          isOnDark
        >
          <Button label="Go back" variant="accent" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <LoadingState message="Opening the scanner…" isOnDark />
      )}
    </ViewerFrame>
  );
}
