import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Ellipse } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { DEFAULT_SECTION_HEIGHTS_M } from '@/domain/crossSection/sectionList';
import { createSketch, type Dot, type Sketch } from '@/domain/scan/sketch';
import { createRandomSource, type RandomSource } from '@/domain/viewer/randomSource';

import { PictureFrame } from './PictureFrame';
import { SketchPane, type SketchView } from './SketchPane';

const BOUNDS = { minX: -1, maxX: 1, minY: -0.4, maxY: 1.85 };
const BARK_DOT_COUNT = 4500;
const GROUND_DOT_COUNT = 1500;
/** The view is from slightly above, which flattens a level circle to this ratio. */
const FORESHORTENING = 0.2;

function getTrunkRadius(heightM: number, angleRad: number): number {
  const flare = Math.exp(-heightM / 0.4);
  return 0.33 + 0.22 * flare + (0.015 + 0.11 * flare) * Math.cos(7 * angleRad);
}

function sampleBarkDot(random: RandomSource): Dot {
  const heightM = 2 * random.sampleUniform(0, 1) ** 1.3;
  const angleRad = random.sampleUniform(Math.PI, 2 * Math.PI);
  const radiusM = getTrunkRadius(heightM, angleRad);
  return {
    point: [radiusM * Math.cos(angleRad), heightM + FORESHORTENING * radiusM * Math.sin(angleRad)],
    isBark: true,
    brightness: 0.7 - 0.25 * Math.cos(angleRad) - 0.3 * Math.sin(7 * angleRad) - 0.15 * heightM,
  };
}

function sampleGroundDot(random: RandomSource): Dot {
  const angleRad = random.sampleUniform(0.7 * Math.PI, 2.3 * Math.PI);
  const distanceM = 1.3 * random.sampleUniform(0, 1) ** 1.5;
  const radiusM = getTrunkRadius(0, angleRad) + distanceM;
  return {
    point: [radiusM * Math.cos(angleRad), FORESHORTENING * radiusM * Math.sin(angleRad)],
    isBark: false,
    brightness: 0.9 - 0.7 * distanceM,
  };
}

function sketchFlutedTrunk(): Sketch {
  const random = createRandomSource(1);
  const bark = range(BARK_DOT_COUNT).map(() => sampleBarkDot(random));
  const ground = range(GROUND_DOT_COUNT).map(() => sampleGroundDot(random));
  return createSketch([...ground, ...bark], BOUNDS);
}

function renderSectionPlanes({ project, pointsPerMetre }: SketchView): ReactElement[] {
  return DEFAULT_SECTION_HEIGHTS_M.map((heightM) => {
    const [x, y] = project([0, heightM]);
    const radius = (getTrunkRadius(heightM, 0) + 0.3) * pointsPerMetre;
    return (
      <Ellipse
        key={heightM}
        cx={x}
        cy={y}
        rx={radius}
        ry={radius * FORESHORTENING}
        fill={colors.accent}
        fillOpacity={0.1}
        stroke={colors.accent}
      />
    );
  });
}

export function ScanIllustration(): ReactElement {
  return (
    <PictureFrame aria-hidden style={styles.frame}>
      <SketchPane sketch={sketchFlutedTrunk()} renderMarks={renderSectionPlanes} />
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  frame: { height: 228 },
});
