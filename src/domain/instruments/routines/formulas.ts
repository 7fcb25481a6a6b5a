import { greatest } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import {
  PRESSURE_DIFFERENCE_UNCERTAINTY_HPA,
  TAPE_UNCERTAINTY_FRACTION,
} from '@/domain/instruments/accuracy';
import { convertToDegrees, convertToRadians } from '@/domain/numbers';
import { computeMedian } from '@/domain/statistics';

import { type Estimate, propagateUncertainty, selectMedian } from './estimate';
import type { Observation } from './observation';

/** The gas constant of dry air divided by standard gravity. */
const HYPSOMETRIC_METRES_PER_KELVIN = 29.271;
const KELVIN_AT_ZERO_CELSIUS = 273.15;
const ASSUMED_TEMPERATURE_C: Estimate = { value: 15, uncertainty: 10 };
const MEASURED_TEMPERATURE_UNCERTAINTY_C = 3;

// checkReading admits a reading only if it has the quantities that its step's formula reads.

function getInclinationRad({ reading, accuracy }: Observation): Estimate {
  return {
    value: convertToRadians(reading.inclinationDeg ?? NaN),
    uncertainty: convertToRadians(accuracy.inclinationDeg),
  };
}

function getSlopeDistance({ reading, accuracy }: Observation): Estimate {
  return { value: reading.slopeDistanceM ?? NaN, uncertainty: accuracy.distanceM };
}

/** A shot without an inclination is taken as level. */
function computeHorizontalDistance(observation: Observation): Estimate {
  const { reading, accuracy } = observation;
  if (reading.horizontalDistanceM !== undefined) {
    return { value: reading.horizontalDistanceM, uncertainty: accuracy.distanceM };
  }
  if (reading.inclinationDeg === undefined) return getSlopeDistance(observation);
  return propagateUncertainty(
    (distanceM, angleRad) => distanceM * Math.cos(angleRad),
    getSlopeDistance(observation),
    getInclinationRad(observation),
  );
}

/** Returns the height of the target above the instrument. */
export function computeRise(observation: Observation): Estimate {
  return propagateUncertainty(
    (distanceM, angleRad) => distanceM * Math.sin(angleRad),
    getSlopeDistance(observation),
    getInclinationRad(observation),
  );
}

export function computeDistance(observations: Observation[]): Estimate {
  return selectMedian(observations.map(computeHorizontalDistance));
}

export function computeSineHeight(
  [base, target]: Observation[][],
  selectTargetRise: (rises: Estimate[]) => Estimate,
): Estimate {
  return propagateUncertainty(
    (targetRiseM, baseRiseM) => targetRiseM - baseRiseM,
    selectTargetRise(target.map(computeRise)),
    selectMedian(base.map(computeRise)),
  );
}

/** Returns how much nearer or farther than the base the highest of the top shots lies. */
export function computeTopOffsetM([base, top]: Observation[][]): number {
  const highest = greatest(top, (observation) => computeRise(observation).value) ?? top[0];
  return Math.abs(computeHorizontalDistance(highest).value - computeDistance(base).value);
}

export function computeTangentHeight([trunk, base, target]: Observation[][]): Estimate {
  return propagateUncertainty(
    (distanceM, baseRad, targetRad) => distanceM * (Math.tan(targetRad) - Math.tan(baseRad)),
    computeDistance(trunk),
    selectMedian(base.map(getInclinationRad)),
    selectMedian(target.map(getInclinationRad)),
  );
}

export function computeHypsometerHeight([observations]: Observation[][]): Estimate {
  return selectMedian(
    observations.map(({ reading: { heightM = NaN }, accuracy }) => ({
      value: heightM,
      uncertainty: Math.abs(heightM) * accuracy.heightFraction,
    })),
  );
}

function summarisePressure(observations: Observation[]): { pressureHpa: number; timeMs: number } {
  return {
    pressureHpa: computeMedian(observations.map(({ reading }) => reading.pressureHpa)) ?? NaN,
    timeMs: computeMedian(observations.map(({ takenAt }) => Date.parse(takenAt))) ?? NaN,
  };
}

function getTemperatureC(observations: Observation[]): Estimate {
  const value = computeMedian(observations.map(({ reading }) => reading.temperatureC));
  if (value === undefined) return ASSUMED_TEMPERATURE_C;
  return { value, uncertainty: MEASURED_TEMPERATURE_UNCERTAINTY_C };
}

/** Interpolates the base pressure to the time of the upper reading, which cancels linear drift. */
export function computeBarometricHeight(observationsByStep: Observation[][]): Estimate {
  const [before, target, after] = observationsByStep.map(summarisePressure);
  // After a redo the upper reading is outside the interval, where extrapolation amplifies noise.
  const interpolateBaseHpa = scaleLinear(
    [before.timeMs, after.timeMs],
    [before.pressureHpa, after.pressureHpa],
  ).clamp(true);
  const baseHpa = interpolateBaseHpa(target.timeMs);
  return propagateUncertainty(
    (temperatureC, targetHpa) =>
      HYPSOMETRIC_METRES_PER_KELVIN *
      (temperatureC + KELVIN_AT_ZERO_CELSIUS) *
      Math.log(baseHpa / targetHpa),
    getTemperatureC(observationsByStep.flat()),
    { value: target.pressureHpa, uncertainty: PRESSURE_DIFFERENCE_UNCERTAINTY_HPA },
  );
}

/** Measures each azimuth from the first, so that 359° and 1° give 0° and not 180°. */
function selectMedianAzimuthRad(observations: Observation[]): Estimate {
  const referenceDeg = observations[0].reading.azimuthDeg ?? NaN;
  return selectMedian(
    observations.map(({ reading: { azimuthDeg = NaN }, accuracy }) => {
      const turnCount = Math.round((azimuthDeg - referenceDeg) / 360);
      return {
        value: convertToRadians(azimuthDeg - turnCount * 360),
        uncertainty: convertToRadians(accuracy.azimuthDeg),
      };
    }),
  );
}

/** Returns the angle between the bearings of two edges, from 0° to 180°. */
export function computeSubtendedAngleDeg(edges: Observation[][]): number {
  const [first, second] = edges.map(selectMedianAzimuthRad);
  return convertToDegrees(Math.acos(Math.cos(second.value - first.value)));
}

/**
 * Sight lines to the visible edges are tangents, which touch the crown in front of its widest axis.
 * The result is their chord divided by the cosine of half the subtended angle, which is the
 * diameter of a round crown.
 */
export function computeCompassWidth([first, second]: Observation[][]): Estimate {
  return propagateUncertainty(
    (firstM, secondM, firstRad, secondRad) =>
      Math.hypot((firstM + secondM) * Math.tan((secondRad - firstRad) / 2), secondM - firstM),
    computeDistance(first),
    computeDistance(second),
    selectMedianAzimuthRad(first),
    selectMedianAzimuthRad(second),
  );
}

export function computeWidthFromUnderneath(edges: Observation[][]): Estimate {
  return propagateUncertainty((firstM, secondM) => firstM + secondM, ...edges.map(computeDistance));
}

export function computeWidthInLine(edges: Observation[][]): Estimate {
  return propagateUncertainty(
    (nearM, farM) => Math.abs(farM - nearM),
    ...edges.map(computeDistance),
  );
}

export function computeDiameter([observations]: Observation[][]): Estimate {
  return selectMedian(
    observations.map(({ reading: { diameterCm = NaN } }) => ({
      value: diameterCm,
      uncertainty: diameterCm * TAPE_UNCERTAINTY_FRACTION,
    })),
  );
}
