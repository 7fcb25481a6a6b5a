/** One message from an instrument, in metric units. Absent quantities are omitted. */
export interface InstrumentReading {
  slopeDistanceM?: number;
  horizontalDistanceM?: number;
  /** Positive above the horizontal. */
  inclinationDeg?: number;
  azimuthDeg?: number;
  /** The instrument's own height result, which already includes the eye height. */
  heightM?: number;
  diameterCm?: number;
  pressureHpa?: number;
  temperatureC?: number;
  /** The vector joins two earlier targets, and does not start at the observer. */
  isMissingLine?: true;
  /** The values are read as metres, but the protocol does not guarantee that they are. */
  isUnitUnconfirmed?: true;
}

export interface StreamDecoder {
  /** Returns the readings that `bytes` complete. A frame may span any number of chunks. */
  decodeChunk(bytes: Uint8Array): InstrumentReading[];
}

export type Capability = 'distance' | 'inclination' | 'azimuth' | 'height' | 'pressure' | 'tape';

/** No supported laser ranges this far, so a larger number is a filler or noise. */
const MAX_DISTANCE_M = 5000;

export function isValidDistance(distanceM: number): boolean {
  return distanceM > 0 && distanceM <= MAX_DISTANCE_M;
}

export function isValidInclination(inclinationDeg: number): boolean {
  return Math.abs(inclinationDeg) <= 90;
}

export function isValidAzimuth(azimuthDeg: number): boolean {
  return azimuthDeg >= 0 && azimuthDeg <= 360;
}
