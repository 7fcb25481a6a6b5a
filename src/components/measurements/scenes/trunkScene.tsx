import { Path } from 'react-native-svg';

import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { DimensionLine } from '@/components/measurements/DimensionLine';
import type { Size } from '@/components/ui/MeasuredView';
import { colors, tones } from '@/constants/theme';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import type { UnitFormatter } from '@/domain/units';

import { Ground } from './Ground';
import type { Scene } from './scene';

const TRUNK_RADIUS = 36;
const GROUND_TILT = 12;
const DIMENSION_OFFSET = 96;

/** The foot of a trunk on a slope, with a tape at breast height. */
export function createTrunkScene(size: Size, units: UnitFormatter): Scene {
  const x = size.width / 2;
  const groundY = size.height - 28;
  const tapeY = size.height * 0.3;
  const [left, right] = [x - TRUNK_RADIUS, x + TRUNK_RADIUS];
  const dimensionX = x + DIMENSION_OFFSET;
  const uphillY = groundY - (GROUND_TILT * DIMENSION_OFFSET) / x;

  const trunk = `M${left + 2} 0L${left} ${groundY - 44}q-2 36 -28 54H${right + 28}q-26 -18 -28 -54L${right - 2} 0Z`;
  const fissures = [-20, -6, 9, 22].map(
    (offset) => `M${x + offset} ${offset}L${x + offset * 1.2} ${groundY}`,
  );
  const tape = `M${left} ${tapeY}Q${x} ${tapeY + 12} ${right} ${tapeY}`;

  return {
    eye: null,
    targets: [[left, tapeY]],
    backdrop: (
      <>
        <Path d={trunk} fill={colors.bark} />
        <Path
          d={fissures.join('')}
          stroke={colors.woodRing}
          strokeOpacity={0.3}
          strokeWidth={2}
          strokeDasharray="30 14"
          strokeLinecap="round"
        />
        <Ground size={size} leftY={groundY + GROUND_TILT} rightY={groundY - GROUND_TILT} />
        <Path d={tape} fill="none" stroke={tones.monitor.fill} strokeWidth={10} />
        <Path d={tape} fill="none" stroke={colors.bark} strokeWidth={4} strokeDasharray="1 5" />
        <DimensionLine from={[dimensionX, uphillY]} to={[dimensionX, tapeY]} />
        <DiagramLabel
          text={units.formatQuantity('length', BREAST_HEIGHT_M)}
          x={dimensionX}
          y={(uphillY + tapeY) / 2}
        />
      </>
    ),
  };
}
