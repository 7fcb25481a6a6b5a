import { range } from 'd3-array';
import type { ReactElement } from 'react';

import { scalePoint } from '@/domain/geometry/points';
import { createEllipse } from '@/domain/geometry/shapes';
import { getBearingVector } from '@/domain/geometry/transforms';
import { convertToRadians } from '@/domain/numbers';

import { SectionDrawing } from './SectionDrawing';

const LOBED_OUTLINE = range(0, 360, 4).map((bearingDeg) => {
  const angleRad = convertToRadians(bearingDeg);
  const radius = 1 + 0.06 * Math.cos(5 * angleRad - 1) + 0.04 * Math.sin(3 * angleRad);
  return scalePoint(getBearingVector(bearingDeg), radius);
});
const CAVITY = createEllipse(0.45, 0.38, [0.12, 0.05]);

/** A decorative trunk section for empty states. */
export function SectionIllustration({ hasDecay = false }: { hasDecay?: boolean }): ReactElement {
  const section = { outline: LOBED_OUTLINE, decayPolygons: hasDecay ? [CAVITY] : [] };
  return <SectionDrawing section={section} size={150} hasGrowthRings />;
}
