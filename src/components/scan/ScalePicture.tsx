import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';

import { colors, radii } from '@/constants/theme';
import type { Sketch } from '@/domain/scan/sketch';

import { PictureFrame } from './PictureFrame';
import { SketchPane, type SketchView } from './SketchPane';

const PADDING = 8;
const PERSON = { heightM: 1.8, widthM: 0.7 };
/** In metres from between the feet, with y down. */
const BODY_PATH =
  'M-.2 0L-.16 -1.2L-.22 -.78H-.3L-.25 -1.4Q-.24 -1.5 -.12 -1.5H.12Q.24 -1.5 .25 -1.4L.3 -.78H.22L.16 -1.2L.2 0H.06L0 -.8L-.06 0Z';
/** The person stands at this share of the sketch's width, clear of the trunk. */
const PERSON_POSITION_FRACTION = 0.8;

/** A small side view of a scan, with a person beside it for scale. */
export function ScalePicture({ sketch }: { sketch: Sketch }): ReactElement {
  const { minX, maxX, minY, maxY } = sketch.bounds;
  const personX = minX + PERSON_POSITION_FRACTION * (maxX - minX) + PERSON.widthM / 2;
  const bounds = {
    minX,
    minY,
    maxX: Math.max(maxX, personX + PERSON.widthM / 2),
    maxY: Math.max(maxY, minY + PERSON.heightM),
  };

  function renderPerson({ project, pointsPerMetre }: SketchView): ReactElement {
    const [x, y] = project([personX, minY]);
    return (
      <G transform={`translate(${x} ${y}) scale(${pointsPerMetre})`} fill={colors.textOnPrimary}>
        <Circle cy={-1.67} r={0.13} />
        <Path d={BODY_PATH} />
      </G>
    );
  }

  return (
    <PictureFrame aria-hidden style={styles.frame}>
      <SketchPane sketch={{ ...sketch, bounds }} padding={PADDING} renderMarks={renderPerson} />
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  frame: { width: 120, height: 140, borderRadius: radii.control },
});
