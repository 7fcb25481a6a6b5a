import { computeRise } from '@/domain/instruments/routines/formulas';
import type { Observation } from '@/domain/instruments/routines/observation';
import type { Step } from '@/domain/instruments/routines/stages';
import { describeShot } from '@/domain/measurements/describeMeasurement';
import { TARGET_LABELS } from '@/domain/measurements/labels';
import type { UnitFormatter } from '@/domain/units';

function getLatestObservation({ observations }: Step): Observation {
  return observations[observations.length - 1];
}

export function getStepTitle({ target, readingKind, isShared }: Step): string {
  if (readingKind === 'girth') return 'Trunk girth';
  if (readingKind === 'diameter') return 'Trunk diameter';
  const isReturnToBase = target === 'base' && !isShared;
  return isReturnToBase ? `${TARGET_LABELS.base} again` : TARGET_LABELS[target];
}

/** Describes the quantities of the latest reading that the step uses. */
export function describeLatestReading(step: Step, units: UnitFormatter): string {
  const { reading } = getLatestObservation(step);
  const { inclinationDeg, heightM, diameterCm = NaN } = reading;
  switch (step.readingKind) {
    case 'girth':
      return units.formatQuantity('diameter', diameterCm * Math.PI);
    case 'diameter':
      return units.formatQuantity('diameter', diameterCm);
    case 'height':
      return describeShot({ heightM }, units);
    case 'angle':
      return describeShot({ inclinationDeg }, units);
    default:
      return describeShot({ ...reading, azimuthDeg: null, heightM: null }, units);
  }
}

/** Returns a line such as "35.8 m at 40.0° · 23.0 m up". `step` must have a reading. */
export function describeStepReadings(step: Step, units: UnitFormatter): string {
  const observation = getLatestObservation(step);
  const parts = [describeLatestReading(step, units)];
  if (step.observations.length > 1) {
    parts.push(`last of ${step.observations.length}`);
  } else if (step.readingKind === 'compassVector') {
    parts.push(describeShot({ azimuthDeg: observation.reading.azimuthDeg }, units));
  } else if (step.readingKind === 'vector') {
    const riseM = computeRise(observation).value;
    parts.push(`${units.formatQuantity('length', Math.abs(riseM))} ${riseM < 0 ? 'down' : 'up'}`);
  }
  return parts.join(' · ');
}
