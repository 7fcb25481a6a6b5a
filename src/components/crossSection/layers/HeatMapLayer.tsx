import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { tones } from '@/constants/theme';
import {
  fitViewport,
  projectPoint,
  unprojectPoint,
  type Viewport,
} from '@/domain/crossSection/viewport';
import { subtractPoints } from '@/domain/geometry/points';
import { computeBounds } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/types';
import type { Tomogram } from '@/domain/records';
import { placePolygon } from '@/domain/tomography/placement';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import { computeVelocityBands } from '@/domain/tomography/velocityBands';

import { ClippedGroup } from './ClippedGroup';
import { createPolygonPath } from './svgPaths';
import { createVelocityScale } from './velocityScale';

const BAND_FRAME_SIZE = 560;
const BASIS_POINTS: Point[] = [
  [0, 0],
  [1, 0],
  [0, 1],
];

interface HeatMapLayerProps {
  file: TomographyFile;
  tomogram: Tomogram;
  viewport: Viewport;
}

/** Band paths are written once in this fixed frame; zooming and aligning only change a matrix. */
function getBandFrame({ extent }: TomographyFile): Viewport {
  const size = { width: BAND_FRAME_SIZE, height: BAND_FRAME_SIZE };
  return fitViewport(computeBounds(extent), size, 0);
}

function createBandTransform({ file, tomogram, viewport }: HeatMapLayerProps): string {
  const frame = getBandFrame(file);
  const filePoints = BASIS_POINTS.map((point) => unprojectPoint(point, frame));
  const [origin, unitX, unitY] = placePolygon(filePoints, tomogram).map((point) =>
    projectPoint(point, viewport),
  );
  return `matrix(${[...subtractPoints(unitX, origin), ...subtractPoints(unitY, origin), ...origin].join(' ')})`;
}

function VelocityBands({
  file,
  referenceVelocityMs,
}: {
  file: TomographyFile;
  referenceVelocityMs: number;
}): ReactElement {
  const { getColor } = createVelocityScale(referenceVelocityMs, file.statistics);
  const frame = getBandFrame(file);
  return (
    <>
      {computeVelocityBands(file).map(({ velocityMs, rings }) => (
        <Path
          key={velocityMs}
          d={rings.map((ring) => createPolygonPath(ring, frame)).join('')}
          fill={getColor(velocityMs)}
          fillRule="evenodd"
        />
      ))}
    </>
  );
}

/** Colours the area that the file's points cover, and nothing beyond it. Their gaps are grey. */
export function HeatMapLayer({ file, tomogram, viewport }: HeatMapLayerProps): ReactElement {
  return (
    <ClippedGroup path={createPolygonPath(placePolygon(tomogram.extent, tomogram), viewport)}>
      <G transform={createBandTransform({ file, tomogram, viewport })}>
        <VelocityBands file={file} referenceVelocityMs={tomogram.referenceVelocityMs} />
      </G>
      {file.gaps.map((gap, index) => (
        <Path
          key={index}
          d={createPolygonPath(placePolygon(gap, tomogram), viewport)}
          fill={tones.unassessed.fill}
        />
      ))}
    </ClippedGroup>
  );
}
