import { checkReading } from './checkReading';

const VECTOR = { slopeDistanceM: 13, horizontalDistanceM: 12, inclinationDeg: 22.6 };

it.each([
  ['accepted', 'vector', VECTOR],
  ['noDistance', 'vector', { inclinationDeg: 40 }],
  ['noInclination', 'vector', { slopeDistanceM: 13 }],
  ['inconsistentVector', 'vector', { ...VECTOR, slopeDistanceM: 0.2 }],
  ['unexpectedHeight', 'vector', { heightM: 20 }],
  ['ignored', 'vector', { ...VECTOR, isMissingLine: true }],
  ['noAzimuth', 'compassVector', VECTOR],
  ['accepted', 'horizontalDistance', { horizontalDistanceM: 12 }],
  ['noInclination', 'horizontalDistance', { slopeDistanceM: 13 }],
  ['accepted', 'distance', { slopeDistanceM: 13 }],
  ['accepted', 'angle', { inclinationDeg: 0 }],
  ['tooSteep', 'angle', { inclinationDeg: 88 }],
  ['ignored', 'angle', { heightM: 20 }],
  ['ignored', 'height', VECTOR],
  ['heightOfDiameter', 'height', { ...VECTOR, heightM: 6.6, diameterCm: 38 }],
] as const)('returns %s when a %s step receives %j', (expected, kind, reading) => {
  expect(checkReading(reading, kind)).toBe(expected);
});
