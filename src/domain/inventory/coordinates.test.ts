import { computeDistanceM, parseCoordinate, parseCoordinatePair } from './coordinates';

describe('parseCoordinate', () => {
  it.each([
    ['-1.1339', -1.1339],
    [' −1,1339 ', -1.1339],
    ['1.1339° W', -1.1339],
    ['w1.1339', -1.1339],
    ['1.1339E', 1.1339],
    ['-5.2E-05', -0.000052],
    ['1e-7', 0.0000001],
    [`1°30'36"W`, -1.51],
    ['-0° 30.6′', -0.51],
    ['E 151 12 36', 151.21],
  ])('reads the longitude %s as %d', (text, expected) => {
    expect(parseCoordinate(text, 'lon')).toBeCloseTo(expected, 10);
  });

  it('reads a southern latitude as negative', () => {
    expect(parseCoordinate('33.87 S', 'lat')).toBe(-33.87);
  });

  it.each([
    ['empty text', ''],
    ['a grid reference', 'SK 586 056'],
    ['a hemisphere of the other axis', '1.1339 W'],
    ['both a sign and a hemisphere', '-33.87 S'],
    ['60 minutes', `52°60'`],
    ['minutes after decimal degrees', '52.6447 1.1339'],
    ['two decimal separators', '52.644.700'],
  ])('returns null for %s', (_, text) => {
    expect(parseCoordinate(text, 'lat')).toBeNull();
  });
});

describe('parseCoordinatePair', () => {
  it('reads a position copied from a map app', () => {
    expect(parseCoordinatePair('52.6447, -1.1339')).toEqual({ lat: 52.6447, lon: -1.1339 });
  });

  it('does not split one number with a decimal comma', () => {
    expect(parseCoordinatePair('52,6447')).toBeNull();
  });
});

describe('computeDistanceM', () => {
  it('gives 111.2 km for a degree of latitude', () => {
    expect(computeDistanceM({ lat: 52, lon: -1 }, { lat: 53, lon: -1 })).toBeCloseTo(111_195, 0);
  });

  it('gives half of that for a degree of longitude at 60°, across the antimeridian', () => {
    const distanceM = computeDistanceM({ lat: 60, lon: 179.5 }, { lat: 60, lon: -179.5 });
    expect(distanceM).toBeCloseTo(55_597, -1);
  });
});
