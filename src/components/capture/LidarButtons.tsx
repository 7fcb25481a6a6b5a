import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { LidarStatus } from '@/domain/capture/lidarGuidance';
import { useAdapters } from '@/hooks/useAdapters';

interface LidarButtonsProps {
  status: LidarStatus;
  onResume: () => void;
  onPause: () => void;
  onFinish: () => void;
}

export function LidarButtons({
  status,
  onResume,
  onPause,
  onFinish,
}: LidarButtonsProps): ReactElement {
  const navigation = useNavigation();
  const { deviceSettings } = useAdapters();

  if (status.trackingState === 'failed') {
    return (
      <ButtonRow>
        <Button label="Go back" variant="onDark" onPress={navigation.goBack} />
        <Button label="Device settings" variant="accent" onPress={deviceSettings.openSettings} />
      </ButtonRow>
    );
  }
  if (status.phase === 'ready') {
    return <Button label="Start scan" icon="cube-scan" variant="accent" onPress={onResume} />;
  }
  return (
    <ButtonRow>
      {status.phase === 'paused' ? (
        <Button label="Resume" icon="play" variant="onDark" onPress={onResume} />
      ) : (
        <Button label="Pause" icon="pause" variant="onDark" onPress={onPause} />
      )}
      <Button label="Finish scan" icon="check" variant="accent" onPress={onFinish} />
    </ButtonRow>
  );
}
