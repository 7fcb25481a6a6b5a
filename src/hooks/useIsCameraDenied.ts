import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useAdapters } from './useAdapters';
import { useAppForeground } from './useAppForeground';

/** Reads the permission without requesting it, again whenever the screen or the app returns. */
export function useIsCameraDenied(): boolean {
  const { camera } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.getPermission(),
    enabled: useIsFocused(),
  });
  useAppForeground(() => void refetch());
  return permission === 'denied';
}
