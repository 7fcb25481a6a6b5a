import { formatNumber } from '@/domain/numbers';
import type { Measurement, Shot } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

import { getMeasurand, type Measurand, MEASURANDS } from './fields';
import { SOURCE_LABELS } from './labels';

export function formatAngle(angleDeg: number): string {
  return `${formatNumber(angleDeg, 1)}°`;
}

export function formatMeasurand(measurand: Measurand, value: number, units: UnitFormatter): string {
  return units.formatQuantity(MEASURANDS[measurand].quantity, value);
}

export function formatMeasurement(measurement: Measurement, units: UnitFormatter): string {
  return formatMeasurand(getMeasurand(measurement), measurement.value, units);
}

export function formatUncertainty(measurement: Measurement, units: UnitFormatter): string | null {
  if (measurement.uncertainty === null) return null;
  return `±${formatMeasurand(getMeasurand(measurement), measurement.uncertainty, units)}`;
}

/** Returns a source tag, such as "Altimeter · ±0.2 m". */
export function describeSource(measurement: Measurement, units: UnitFormatter): string {
  const parts = [SOURCE_LABELS[measurement.source], formatUncertainty(measurement, units)];
  return parts.filter(Boolean).join(' · ');
}

function describeVector(shot: Partial<Shot>, units: UnitFormatter): string {
  const { slopeDistanceM, horizontalDistanceM, inclinationDeg = null } = shot;
  const distanceM = slopeDistanceM ?? horizontalDistanceM ?? null;
  const parts = [
    distanceM !== null && units.formatQuantity('length', distanceM),
    inclinationDeg !== null && formatAngle(inclinationDeg),
  ];
  return parts.filter(Boolean).join(' at ');
}

/** Describes a stored shot or a live reading, such as "35.8 m at 40.0° · bearing 12°". */
export function describeShot(shot: Partial<Shot>, units: UnitFormatter): string {
  const { azimuthDeg = null, heightM = null, diameterCm = null, pressureHpa = null } = shot;
  const parts = [
    describeVector(shot, units),
    azimuthDeg !== null && `bearing ${formatAngle(azimuthDeg)}`,
    heightM !== null && `${units.formatQuantity('length', heightM)} high`,
    diameterCm !== null && `${units.formatQuantity('diameter', diameterCm)} diameter`,
    pressureHpa !== null && `${pressureHpa.toFixed(2)} hPa`,
  ];
  return parts.filter(Boolean).join(' · ');
}
