import type { InstrumentReading } from '@/domain/instruments/reading';
import { convertToRadians } from '@/domain/numbers';

/** The kind of reading that a step takes. A `vector` is a distance with its inclination. */
export type ReadingKind =
  | 'vector'
  | 'compassVector'
  | 'horizontalDistance'
  | 'distance'
  | 'angle'
  | 'height'
  | 'pressure'
  | 'girth'
  | 'diameter';

export type Rejection =
  | 'noDistance'
  | 'noInclination'
  | 'noAzimuth'
  | 'tooSteep'
  | 'tooClose'
  | 'inconsistentVector'
  | 'unexpectedHeight'
  | 'heightOfDiameter'
  | 'differentSensor'
  | 'tooManyReadings';

/** An `ignored` reading belongs to a routine of the instrument's own, and needs no message. */
export type Verdict = 'accepted' | 'ignored' | Rejection;

/** Beyond this angle an error of 1° changes a tangent height by more than 10%. */
const MAX_TANGENT_INCLINATION_DEG = 80;
/** Covers rounding and a Haglöf's pivot offset of 0.3 m. */
const VECTOR_TOLERANCE_M = 0.6;

/** After its height routine a Haglöf can send a stale angle or a slope distance near 0. */
function isInconsistent(reading: InstrumentReading): boolean {
  const { slopeDistanceM, horizontalDistanceM, inclinationDeg } = reading;
  if (slopeDistanceM === undefined || horizontalDistanceM === undefined) return false;
  const expectedM = slopeDistanceM * Math.cos(convertToRadians(inclinationDeg ?? 0));
  return Math.abs(expectedM - horizontalDistanceM) > VECTOR_TOLERANCE_M;
}

function checkDistance(reading: InstrumentReading): Verdict {
  if (reading.horizontalDistanceM ?? reading.slopeDistanceM) return 'accepted';
  return reading.heightM === undefined ? 'noDistance' : 'unexpectedHeight';
}

function checkVector(reading: InstrumentReading): Verdict {
  const distanceVerdict = checkDistance(reading);
  if (distanceVerdict !== 'accepted') return distanceVerdict;
  if (reading.slopeDistanceM === undefined) return 'noDistance';
  if (reading.inclinationDeg === undefined) return 'noInclination';
  return isInconsistent(reading) ? 'inconsistentVector' : 'accepted';
}

function checkCompassVector(reading: InstrumentReading): Verdict {
  const verdict = checkVector(reading);
  return verdict === 'accepted' && reading.azimuthDeg === undefined ? 'noAzimuth' : verdict;
}

function checkAngle(reading: InstrumentReading): Verdict {
  const { inclinationDeg, heightM } = reading;
  // A TruPulse follows the three shots of its own tangent routine with the resulting height.
  if (inclinationDeg === undefined) return heightM === undefined ? 'noInclination' : 'ignored';
  if (isInconsistent(reading)) return 'inconsistentVector';
  return Math.abs(inclinationDeg) > MAX_TANGENT_INCLINATION_DEG ? 'tooSteep' : 'accepted';
}

export function checkReading(reading: InstrumentReading, kind: ReadingKind): Verdict {
  if (reading.isMissingLine) return 'ignored';
  switch (kind) {
    case 'vector':
      return checkVector(reading);
    case 'compassVector':
      return checkCompassVector(reading);
    case 'horizontalDistance':
      return reading.horizontalDistanceM ? 'accepted' : checkVector(reading);
    case 'distance':
      return checkDistance(reading);
    case 'angle':
      return checkAngle(reading);
    case 'height':
      if (reading.heightM === undefined) return 'ignored';
      return reading.diameterCm === undefined ? 'accepted' : 'heightOfDiameter';
    case 'pressure':
      return reading.pressureHpa === undefined ? 'ignored' : 'accepted';
    case 'girth':
    case 'diameter':
      return reading.diameterCm === undefined ? 'ignored' : 'accepted';
  }
}
