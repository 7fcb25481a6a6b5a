import { convertToDegrees } from '@/domain/numbers';

/** Metres east, north and up from the trunk base. */
type Position = [eastM: number, northM: number, upM: number];

export const SIMULATED_TREE = {
  heightM: 24.6,
  crownBaseM: 6.2,
  crownWidthXM: 16.4,
  crownWidthYM: 14.1,
};

const EYE_HEIGHT_M = 1.6;
/** The ground rises toward the north. */
const GROUND_GRADIENT = 0.15;
const WIDEST_LEVEL_M = 13;

function getEyePosition(eastM: number, northM: number): Position {
  return [eastM, northM, northM * GROUND_GRADIENT + EYE_HEIGHT_M];
}

export const STATIONS = {
  Downhill: getEyePosition(0, -30),
  Uphill: getEyePosition(0, 30),
  West: getEyePosition(-30, 0),
  'Close by': getEyePosition(0, -14),
  'Under the crown': getEyePosition(0.4, 0.4),
} satisfies Record<string, Position>;

export const TARGETS = {
  Base: [0, 0, 0],
  Trunk: [0, 0, 2],
  Top: [0, 0, SIMULATED_TREE.heightM],
  'Crown base': [0, 0, SIMULATED_TREE.crownBaseM],
  'West edge': [-SIMULATED_TREE.crownWidthXM / 2, 0, WIDEST_LEVEL_M],
  'East edge': [SIMULATED_TREE.crownWidthXM / 2, 0, WIDEST_LEVEL_M],
  'South edge': [0, -SIMULATED_TREE.crownWidthYM / 2, WIDEST_LEVEL_M],
  'North edge': [0, SIMULATED_TREE.crownWidthYM / 2, WIDEST_LEVEL_M],
} satisfies Record<string, Position>;

export interface Aim {
  station: keyof typeof STATIONS;
  target: keyof typeof TARGETS;
}

export interface SightLine {
  slopeDistanceM: number;
  horizontalDistanceM: number;
  inclinationDeg: number;
  azimuthDeg: number;
  /** Above the trunk base. */
  heightM: number;
}

/** A shot at the crown's left or right edge hits the point where its sight line is a tangent. */
function computeHitPosition({ station, target }: Aim): Position {
  const radiusEastM = SIMULATED_TREE.crownWidthXM / 2;
  const radiusNorthM = SIMULATED_TREE.crownWidthYM / 2;
  const scaleToUnitCircle = ([eastM, northM]: Position) => [
    eastM / radiusEastM,
    northM / radiusNorthM,
  ];
  const [eyeX, eyeY] = scaleToUnitCircle(STATIONS[station]);
  const [edgeX, edgeY] = scaleToUnitCircle(TARGETS[target]);
  const isSideEdge = target.endsWith('edge') && eyeX * edgeX + eyeY * edgeY === 0;
  if (!isSideEdge) return TARGETS[target];

  const eyeWeight = 1 / (eyeX ** 2 + eyeY ** 2);
  const edgeWeight = Math.sqrt(1 - eyeWeight);
  return [
    (eyeWeight * eyeX + edgeWeight * edgeX) * radiusEastM,
    (eyeWeight * eyeY + edgeWeight * edgeY) * radiusNorthM,
    WIDEST_LEVEL_M,
  ];
}

export function computeSightLine(aim: Aim): SightLine {
  const [eastM, northM, upM] = computeHitPosition(aim).map(
    (coordinate, axisIndex) => coordinate - STATIONS[aim.station][axisIndex],
  );
  const horizontalDistanceM = Math.hypot(eastM, northM);
  return {
    slopeDistanceM: Math.hypot(horizontalDistanceM, upM),
    horizontalDistanceM,
    inclinationDeg: convertToDegrees(Math.atan2(upM, horizontalDistanceM)),
    azimuthDeg: (convertToDegrees(Math.atan2(eastM, northM)) + 360) % 360,
    heightM: TARGETS[aim.target][2],
  };
}
