import type { ReactElement } from 'react';
import type { DoubleSide } from 'three';

import { colors, tones } from '@/constants/theme';
import { createPlaneMeshes } from '@/domain/viewer/planeMeshes';
import type { SectionPlane } from '@/domain/viewer/sectionPlanes';

import { GeometryAttribute } from './GeometryAttribute';
import { getGeometryKey } from './geometryKey';
import { getSectionColor } from './sectionColor';

interface SectionPlaneLayerProps {
  plane: SectionPlane;
  isSelected: boolean;
}

/** A value import from three would bundle a second copy of it. */
const DOUBLE_SIDE: typeof DoubleSide = 2;

const OPACITIES = {
  selected: { disc: 0.26, rim: 0.9, fill: 0.6, line: 1 },
  unselected: { disc: 0.08, rim: 0.45, fill: 0.28, line: 0.85 },
};

/** Draws a section's disc, outline and decay inside a `SceneCanvas`. */
export function SectionPlaneLayer({ plane, isSelected }: SectionPlaneLayerProps): ReactElement {
  const meshes = createPlaneMeshes(plane);
  const color = getSectionColor(plane.section);
  const decayColor = tones.critical.fill;
  const opacity = isSelected ? OPACITIES.selected : OPACITIES.unselected;
  return (
    <>
      <TriangleMesh positions={meshes.disc} color={color} opacity={opacity.disc} />
      <TriangleMesh positions={meshes.rim} color={color} opacity={opacity.rim} />
      <TriangleMesh
        positions={meshes.decayFill}
        color={decayColor}
        opacity={opacity.fill}
        overlayOrder={1}
      />
      <TriangleMesh
        positions={meshes.outlineCasing}
        color={colors.backgroundDark}
        opacity={opacity.fill}
        overlayOrder={2}
      />
      <TriangleMesh
        positions={meshes.decayEdge}
        color={decayColor}
        opacity={opacity.line}
        overlayOrder={3}
      />
      <TriangleMesh
        positions={meshes.outline}
        color={color}
        opacity={opacity.line}
        overlayOrder={3}
      />
    </>
  );
}

interface TriangleMeshProps {
  positions: Float32Array;
  color: string;
  opacity: number;
  /** From 1 up, the mesh shows through the trunk and over those of a lower order. */
  overlayOrder?: number;
}

function TriangleMesh({
  positions,
  color,
  opacity,
  overlayOrder = 0,
}: TriangleMeshProps): ReactElement | null {
  if (positions.length === 0) return null;
  return (
    <mesh renderOrder={overlayOrder}>
      <bufferGeometry key={getGeometryKey(positions)}>
        <GeometryAttribute name="position" values={positions} />
      </bufferGeometry>
      <meshBasicMaterial
        color={color}
        opacity={opacity}
        transparent
        forceSinglePass
        side={DOUBLE_SIDE}
        depthTest={overlayOrder === 0}
        depthWrite={false}
      />
    </mesh>
  );
}
