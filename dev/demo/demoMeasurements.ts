import { randomUUID } from 'node:crypto';

import { ACCURACIES, TAPE_UNCERTAINTY_FRACTION } from '@/domain/instruments/accuracy';
import { selectHighest } from '@/domain/instruments/routines/estimate';
import { computeSineHeight } from '@/domain/instruments/routines/formulas';
import type { Observation } from '@/domain/instruments/routines/observation';
import { createShots } from '@/domain/instruments/routines/stageResult';
import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { convertToDegrees } from '@/domain/numbers';
import type { Measurement } from '@/domain/records';

import type { TreeState } from './types';

const INSTRUMENT_NAME = 'TruPulse 200i';
const EYE_HEIGHT_M = 1.65;

/** Returns a range finder's shot at `targetHeightM`, from one tree length away. */
function simulateShot({ heightM, visitedAt }: TreeState, targetHeightM: number): Observation {
  const riseM = targetHeightM - EYE_HEIGHT_M;
  return {
    reading: {
      slopeDistanceM: Math.hypot(heightM, riseM),
      inclinationDeg: convertToDegrees(Math.atan2(riseM, heightM)),
    },
    takenAt: visitedAt,
    accuracy: ACCURACIES.forestryLaser,
    instrumentName: INSTRUMENT_NAME,
    isFromLaser: true,
  };
}

export function measureByLaser(state: TreeState, field: 'heightM' | 'crownBaseM'): Measurement {
  const baseShots = [simulateShot(state, 0)];
  const targetShots = [simulateShot(state, state[field])];
  const { value, uncertainty } = computeSineHeight([baseShots, targetShots], selectHighest);
  return createMeasurement(field, {
    id: randomUUID(),
    value: Number(value.toFixed(1)),
    uncertainty: Number(uncertainty.toFixed(2)),
    source: 'rangefinder',
    method: 'sine',
    instrumentName: INSTRUMENT_NAME,
    measuredAt: state.visitedAt,
    shots: [
      ...createShots({ target: 'base', observations: baseShots }),
      ...createShots({
        target: field === 'heightM' ? 'top' : 'crownBase',
        observations: targetShots,
      }),
    ],
  });
}

function measureByTape(
  state: TreeState,
  field: 'crownWidthXM' | 'crownWidthYM' | 'dbhCm',
): Measurement {
  return createMeasurement(field, {
    id: randomUUID(),
    value: Number(state[field].toFixed(1)),
    uncertainty: Number((state[field] * TAPE_UNCERTAINTY_FRACTION).toFixed(2)),
    source: 'manual',
    method: field === 'dbhCm' ? 'girth' : 'direct',
    measuredAt: state.visitedAt,
  });
}

export function measureAllFields(state: TreeState): Measurement[] {
  return [
    measureByLaser(state, 'heightM'),
    measureByLaser(state, 'crownBaseM'),
    measureByTape(state, 'crownWidthXM'),
    measureByTape(state, 'crownWidthYM'),
    measureByTape(state, 'dbhCm'),
  ];
}
