import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Orbit } from '@/domain/viewer/projection';
import { createOrbitCamera, type OrbitCamera } from '@/services/viewer/orbitCamera';

/** Returns a camera that lives as long as the component. Moving it re-renders nothing. */
export function useOrbitCamera(getInitialOrbit: () => Orbit): OrbitCamera {
  const isMotionReduced = useReducedMotion();
  const [camera] = useState(() => createOrbitCamera(getInitialOrbit(), { isMotionReduced }));
  useEffect(() => camera.stopAnimation, [camera]);
  return camera;
}
