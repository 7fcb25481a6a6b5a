import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { useAdapters } from '@/hooks/useAdapters';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useDraftSubtitle } from '@/hooks/useDraftSubtitle';

import { CameraDeniedState } from './CameraDeniedState';

/** Keeps the screen awake, and renders its children once the camera is allowed. */
export function CaptureGate({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const navigation = useNavigation();
  const { deviceSettings } = useAdapters();
  const permission = useCameraPermission();
  const subtitleProps = useDraftSubtitle();
  // Deactivation rejects on Android when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (permission === 'granted') return children;
  return (
    <ViewerFrame title={title} {...subtitleProps}>
      {permission === 'undetermined' ? (
        <LoadingState message="Opening the camera…" isOnDark />
      ) : (
        <CameraDeniedState isOnDark>
          <Button
            label="Open device settings"
            variant="accent"
            onPress={deviceSettings.openSettings}
          />
          <Button label="Measure or import" variant="onDark" onPress={navigation.goBack} />
        </CameraDeniedState>
      )}
    </ViewerFrame>
  );
}
