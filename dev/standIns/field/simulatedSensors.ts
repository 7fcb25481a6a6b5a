import type { BarometerAdapter } from '@/adapters/barometer/barometerAdapter';
import type { MotionAdapter } from '@/adapters/motion/motionAdapter';
import type { GravityVector, SightAxis } from '@/domain/instruments/clinometer';
import { convertToRadians } from '@/domain/numbers';

import type { ConditionStore } from './fieldConditions';
import { computePressureHpa } from './simulatedAtmosphere';
import { computeSightLine } from './simulatedSite';

const STANDARD_GRAVITY = 9.80665;
const MOTION_INTERVAL_MS = 100;
const PRESSURE_INTERVAL_MS = 200;
const SHAKE_AMPLITUDE_DEG = 3;

function startTimer(intervalMs: number, callback: () => void): () => void {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

function computeGravity(inclinationDeg: number, axis: SightAxis): GravityVector {
  const alongSight = STANDARD_GRAVITY * Math.sin(convertToRadians(inclinationDeg));
  const acrossSight = STANDARD_GRAVITY * Math.cos(convertToRadians(inclinationDeg));
  return axis === 'camera'
    ? { x: 0, y: -acrossSight, z: alongSight }
    : { x: 0, y: -alongSight, z: -acrossSight };
}

/** A phone that is aimed at the current target. */
export function createSimulatedMotion(
  conditions: ConditionStore,
  getSightAxis: () => SightAxis,
): MotionAdapter {
  return {
    isAvailable: async () => !conditions.getState().areSensorsMissing,
    watchGravity: (listener) =>
      startTimer(MOTION_INTERVAL_MS, () => {
        const state = conditions.getState();
        const shakeFraction = state.isHandShaking ? Math.sin(Date.now() / MOTION_INTERVAL_MS) : 0;
        const angleDeg =
          computeSightLine(state).inclinationDeg + shakeFraction * SHAKE_AMPLITUDE_DEG;
        listener(computeGravity(angleDeg, getSightAxis()));
      }),
  };
}

/** A phone that has been carried to the height of the current target. */
export function createSimulatedBarometer(conditions: ConditionStore): BarometerAdapter {
  return {
    isAvailable: async () => !conditions.getState().areSensorsMissing,
    requestPermission: async () => !conditions.getState().isBarometerDenied,
    watchPressure: (listener) =>
      startTimer(PRESSURE_INTERVAL_MS, () =>
        listener(computePressureHpa(computeSightLine(conditions.getState()).heightM)),
      ),
  };
}
