import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { Point } from '@/domain/geometry/types';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';
import { scaleVector, type Vector3 } from '@/domain/vector3';
import type { Orbit } from '@/domain/viewer/projection';
import { useOrbitCamera } from '@/hooks/useOrbitCamera';
import type { LidarRecorder } from '@/services/capture/lidarRecorder';

import { LiveCloudLayer } from './LiveCloudLayer';
import { SceneCanvas } from './SceneCanvas';

const INSETS = { topInset: 100, bottomInset: 230 };
const TARGET_M: Vector3 = [0, 0, 0.95];
const ELEVATION_RAD = 0.24;
const MIN_DISTANCE_M = 6;
const DISTANCE_PER_SENSOR_DISTANCE = 3;
/** Noise makes the bark several voxels thick, which would draw as a solid wall. */
const BARK_DENSITY = 0.55;

/** Looks at the trunk from behind the user, so that the unscanned side is where they would walk. */
function getFollowingOrbit(trunkBaseM: Vector3, sensorM: Point): Orbit {
  const sensorDistanceM = computePlanDistance(trunkBaseM, sensorM);
  return {
    target: TARGET_M,
    azimuthRad: Math.atan2(trunkBaseM[0] - sensorM[0], trunkBaseM[1] - sensorM[1]),
    elevationRad: ELEVATION_RAD,
    distanceM: Math.max(MIN_DISTANCE_M, sensorDistanceM * DISTANCE_PER_SENSOR_DISTANCE),
    leftShiftPx: 0,
  };
}

/** The growing cloud of a LiDAR scan. It fills the screen. */
export function LiveScene({ recorder }: { recorder: LidarRecorder }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { trunkBaseM, sensorM, barkVoxelCount, surroundingsVoxelCount } = useStore(recorder.state);
  const { bark, surroundings } = recorder.fusion;
  const camera = useOrbitCamera(() => getFollowingOrbit(trunkBaseM, sensorM));
  useEffect(
    () => camera.animateTo(getFollowingOrbit(trunkBaseM, sensorM)),
    [camera, trunkBaseM, sensorM],
  );

  return (
    <SceneCanvas camera={camera} viewport={{ width, height, ...INSETS }}>
      <group position={scaleVector(trunkBaseM, -1)}>
        <LiveCloudLayer grid={surroundings} voxelCount={surroundingsVoxelCount} density={1} />
        <LiveCloudLayer grid={bark} voxelCount={barkVoxelCount} density={BARK_DENSITY} />
      </group>
    </SceneCanvas>
  );
}
