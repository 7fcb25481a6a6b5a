import { useThree } from '@react-three/fiber';
import type { ReactElement } from 'react';

import type { PointCloud } from '@/domain/pointCloud/types';
import { HEIGHT_COLORS } from '@/domain/viewer/palette';

import { GeometryAttribute } from './GeometryAttribute';
import { getGeometryKey } from './geometryKey';
import { POINT_FRAGMENT_SHADER, POINT_VERTEX_SHADER } from './pointShaders';

interface PointCloudLayerProps {
  cloud: PointCloud;
  /** From `estimateNormals`. Without them the points are not lit. */
  normals?: Int8Array;
  /** A cloud without colours is always coloured by height. */
  isColoredByHeight: boolean;
  /** The height at which the colour ramp ends. */
  topHeightM: number;
}

const HEIGHT_COLOR_CHANNELS = HEIGHT_COLORS.flat().map((channel) => channel / 255);
const SPARSE_POINT_COUNT = 50_000;
const MIN_POINT_SIZE = { sparse: 2, dense: 1.25 };
const MAX_POINT_SIZE = 7;

/** Draws `cloud` inside a `SceneCanvas`. */
export function PointCloudLayer({
  cloud: { positions, colors },
  normals,
  isColoredByHeight,
  topHeightM,
}: PointCloudLayerProps): ReactElement {
  const canvasHeight = useThree((state) => state.size.height);
  const pixelRatio = useThree((state) => state.viewport.dpr);
  const density = positions.length / 3 < SPARSE_POINT_COUNT ? 'sparse' : 'dense';
  const uniforms = {
    heightColors: { value: HEIGHT_COLOR_CHANNELS },
    topHeightM: { value: topHeightM },
    scanColorWeight: { value: colors && !isColoredByHeight ? 1 : 0 },
    canvasHeightPx: { value: canvasHeight * pixelRatio },
    minPointSizePx: { value: MIN_POINT_SIZE[density] * pixelRatio },
    maxPointSizePx: { value: MAX_POINT_SIZE * pixelRatio },
  };
  return (
    <points frustumCulled={false}>
      <bufferGeometry key={getGeometryKey(positions)}>
        {/* Without a bounding sphere, three loops over every point on the first frame. */}
        <sphere attach="boundingSphere" />
        <GeometryAttribute name="position" values={positions} />
        {normals && <GeometryAttribute name="normal" values={normals} />}
        {colors && <GeometryAttribute name="scanColor" values={colors} />}
      </bufferGeometry>
      <shaderMaterial
        vertexShader={POINT_VERTEX_SHADER}
        fragmentShader={POINT_FRAGMENT_SHADER}
        uniforms={uniforms}
      />
    </points>
  );
}
