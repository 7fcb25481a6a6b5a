import { useThree } from '@react-three/fiber';
import type { ReactElement } from 'react';

import { RECORD_LENGTH, type VoxelGrid } from '@/domain/capture/voxelGrid';

import { GeometryAttribute } from './GeometryAttribute';
import { POINT_FRAGMENT_SHADER } from './pointShaders';

interface LiveCloudLayerProps {
  grid: VoxelGrid;
  /** The grid is mutable, so it is a change of this count that redraws it. */
  voxelCount: number;
  /** The share of the voxels that is drawn above the ground. */
  density: number;
}

const POINT_SIZE = 1.9;

const VERTEX_SHADER = /* glsl */ `
  const vec3 SHADOW_COLOR = vec3(0.16, 0.74, 0.41);
  const vec3 LIGHT_COLOR = vec3(0.66, 1.0, 0.78);
  const vec3 LIGHT_DIRECTION = vec3(-0.6, 0.0, 0.8);

  uniform float density;
  uniform float pointSizePx;
  varying vec3 pointColor;

  // Uniform from 0 to 1, and constant for a voxel.
  float getRandomFraction() {
    uint hash = uint(gl_VertexID) * 747796405u;
    hash = (hash ^ (hash >> 15u)) * 2246822519u;
    return float(hash >> 16u) / 65536.0;
  }

  void main() {
    // The scene's origin is the trunk base, so the bark faces away from the z axis.
    vec4 scenePosition = modelMatrix * vec4(position, 1.0);
    vec3 viewNormal = normalize(mat3(viewMatrix) * vec3(scenePosition.xy, 0.0));
    float lighting = max(dot(viewNormal, LIGHT_DIRECTION), 0.0);
    float farSideFactor = mix(0.35, 1.0, smoothstep(-0.3, 0.1, viewNormal.z));
    float trunkWeight = smoothstep(0.0, 0.25, scenePosition.z);
    float random = getRandomFraction() / (density * mix(0.4, 1.0, trunkWeight));
    pointColor = mix(SHADOW_COLOR, LIGHT_COLOR, lighting * lighting * trunkWeight)
      * farSideFactor * mix(0.7, 1.0, trunkWeight) * mix(1.0, 0.8, random);

    gl_PointSize = pointSizePx;
    // A position outside the clip volume hides the point.
    gl_Position = random < 1.0 ? projectionMatrix * viewMatrix * scenePosition : vec4(2, 2, 2, 1);
  }
`;

/** Draws the voxels of a scan in progress inside a `SceneCanvas`. */
export function LiveCloudLayer({ grid, voxelCount, density }: LiveCloudLayerProps): ReactElement {
  const pixelRatio = useThree((state) => state.viewport.dpr);
  return (
    <points frustumCulled={false}>
      <bufferGeometry key={voxelCount}>
        <sphere attach="boundingSphere" />
        <GeometryAttribute
          name="position"
          values={grid.getRecords(voxelCount)}
          valuesPerVertex={RECORD_LENGTH}
        />
      </bufferGeometry>
      <shaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={POINT_FRAGMENT_SHADER}
        uniforms={{ density: { value: density }, pointSizePx: { value: POINT_SIZE * pixelRatio } }}
      />
    </points>
  );
}
