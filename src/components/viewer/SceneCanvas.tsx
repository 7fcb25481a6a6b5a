import { Canvas, useFrame, useThree } from '@react-three/fiber';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PerspectiveCamera } from 'three';

import {
  getCameraPose,
  getPrincipalPoint,
  NEAR_PLANE_FRACTION,
  VERTICAL_FIELD_OF_VIEW_DEG,
  type Orbit,
  type Viewport,
} from '@/domain/viewer/projection';
import type { OrbitCamera } from '@/services/viewer/orbitCamera';

interface CameraRigProps {
  camera: OrbitCamera;
  viewport: Viewport;
}

const SCENE_DEPTH_M = 250;

/**
 * A transparent canvas that covers its parent and draws only when its children or `camera` change.
 * On a phone, Metro resolves Fiber to its expo-gl build.
 */
export function SceneCanvas({
  children,
  ...rigProps
}: PropsWithChildren<CameraRigProps>): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Canvas flat frameloop="demand">
        <CameraRig {...rigProps} />
        {children}
      </Canvas>
    </View>
  );
}

/** Sets `camera` to the projection that `createProjection` computes for labels and taps. */
function applyOrbit(camera: PerspectiveCamera, orbit: Orbit, viewport: Viewport): void {
  const { position, up } = getCameraPose(orbit);
  const { width, height } = viewport;
  const [centerX, centerY] = getPrincipalPoint(orbit, viewport);
  camera.position.fromArray(position);
  camera.up.fromArray(up);
  camera.lookAt(...orbit.target);
  camera.fov = VERTICAL_FIELD_OF_VIEW_DEG;
  camera.near = orbit.distanceM * NEAR_PLANE_FRACTION;
  camera.far = orbit.distanceM + SCENE_DEPTH_M;
  camera.setViewOffset(width, height, width / 2 - centerX, height / 2 - centerY, width, height);
}

function CameraRig({ camera: { orbitStore }, viewport }: CameraRigProps): null {
  const invalidate = useThree((state) => state.invalidate);
  useEffect(() => orbitStore.subscribe(() => invalidate()), [orbitStore, invalidate]);
  useEffect(() => invalidate(), [viewport, invalidate]);
  useFrame(({ camera }) =>
    applyOrbit(camera as PerspectiveCamera, orbitStore.getState(), viewport),
  );
  return null;
}

const styles = StyleSheet.create({
  // Fiber's native canvas has its own responder, which would take touches from gesture-handler.
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
