import { TreeFigure } from '@/components/illustrations/TreeFigure';
import type { Size } from '@/components/ui/MeasuredView';
import type { Point } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';
import type { Shot } from '@/domain/records';

import { Ground } from './Ground';
import { getEyePoint, ObserverFigure } from './ObserverFigure';
import type { Scene } from './scene';

const TREE_X_FRACTION = 0.72;
const OBSERVER_X_FRACTION = 0.11;
const TOP_Y = 24;
const GROUND_MARGIN = 28;
/** The angle to the base of a tree 30 m away on level ground. */
const LEVEL_BASE_ANGLE_DEG = -3;
const MAX_GROUND_TILT = 18;
const GROUND_TILT_PER_DEGREE = 2;

const TARGET_HEIGHT_FRACTIONS: Partial<Record<Shot['target'], number>> = {
  top: 1,
  crownBase: 0.34,
  trunk: 0.17,
  point: 0.17,
};

/** The observer and the tree from the side. The ground tilts to match the base shot. */
export function createSideScene(
  size: Size,
  targets: Shot['target'][],
  { baseAngleDeg = LEVEL_BASE_ANGLE_DEG, hasObserver = true } = {},
): Scene {
  const slope = (baseAngleDeg - LEVEL_BASE_ANGLE_DEG) * GROUND_TILT_PER_DEGREE;
  const tilt = clampNumber(slope, -MAX_GROUND_TILT, MAX_GROUND_TILT);
  const getGroundY = (xFraction: number): number =>
    size.height - GROUND_MARGIN + tilt * (1 - 2 * xFraction);

  const treeX = size.width * TREE_X_FRACTION;
  const groundY = getGroundY(TREE_X_FRACTION);
  const height = groundY - TOP_Y;
  const feet: Point = [size.width * OBSERVER_X_FRACTION, getGroundY(OBSERVER_X_FRACTION)];
  const getTargetHeight = (target: Shot['target']): number =>
    height * (TARGET_HEIGHT_FRACTIONS[target] ?? 0);

  return {
    eye: hasObserver ? getEyePoint(feet) : null,
    targets: targets.map((target) => [treeX, groundY - getTargetHeight(target)]),
    backdrop: (
      <>
        <TreeFigure
          x={treeX}
          groundY={groundY}
          height={height}
          crownBase={getTargetHeight('crownBase')}
          crownWidth={height * 0.7}
        />
        <Ground size={size} leftY={getGroundY(0)} rightY={getGroundY(1)} />
        {hasObserver && <ObserverFigure feet={feet} />}
      </>
    ),
  };
}
