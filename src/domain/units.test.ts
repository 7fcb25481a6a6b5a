import { joinUnitsToNumbers, UNIT_FORMATTERS } from './units';

const { metric, imperial } = UNIT_FORMATTERS;

it.each([
  ['length', 30.48, '100.0 ft'],
  ['diameter', 60.96, '24.0 in'],
  ['windSpeed', 25, '56 mph'],
  ['crownArea', 100, '1,076 ft²'],
  ['sectionArea', 1, '1,550 in²'],
  ['sectionModulus', 1, '61,024 in³'],
  ['strength', 40, '5,802 psi'],
  ['force', 10_000, '2,248 lbf'],
  ['moment', 100_000, '74 kip·ft'],
] as const)('formats a stored %s of %p as %p', (quantity, storedValue, expected) => {
  expect(imperial.formatQuantity(quantity, storedValue)).toBe(expected);
});

it('converts feet to stored metres', () => {
  expect(imperial.convertToStored('length', 100)).toBeCloseTo(30.48, 10);
});

it('formats a stored force in kilonewtons', () => {
  expect(metric.formatQuantity('force', 10_532)).toBe('10.5 kN');
});

it('adds decimals to a value that would otherwise read as zero', () => {
  expect(metric.formatQuantity('sectionModulus', 0.00002)).toBe('0.00002 m³');
});

it('formats zero with the decimal count of the unit', () => {
  expect(metric.formatQuantity('length', 0)).toBe('0.0 m');
});

describe('joinUnitsToNumbers', () => {
  it('joins every number to its unit symbol', () => {
    expect(joinUnitsToNumbers('Height (19.8 m) at 56 mph')).toBe(
      'Height (19.8\u00A0m) at 56\u00A0mph',
    );
  });

  it('keeps the space before a word that starts like a unit symbol', () => {
    expect(joinUnitsToNumbers('3 measurements')).toBe('3 measurements');
  });
});
