import { useEffect, useState } from 'react';

import type { CameraPermission } from '@/adapters/camera/cameraAdapter';

import { useAdapters } from './useAdapters';
import { useAppForeground } from './useAppForeground';

/** Requests the permission on mount, and follows a change made in the device settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useAdapters();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');
  useEffect(() => {
    void camera.requestPermission().then(setPermission);
  }, [camera]);
  useAppForeground(() => void camera.getPermission().then(setPermission));
  return permission;
}
