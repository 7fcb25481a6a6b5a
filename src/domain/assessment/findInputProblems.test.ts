import { createCircle } from '@/domain/geometry/shapes';
import { parsePolygon } from '@/domain/geometry/testing/shapes';
import { submitMeasurement } from '@/domain/measurements/recordMeasurement';
import { createTestMeasurement } from '@/domain/measurements/testing/measurements';
import type { Assessment, CrossSection } from '@/domain/records';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestAssessment, createTestCrossSection } from '@/testing/records';

import { describeInputProblem } from './describeInputProblem';
import { findInputProblems } from './findInputProblems';

function listMessages(overrides: Partial<Assessment>, units = UNIT_FORMATTERS.metric) {
  return findInputProblems(createTestAssessment(overrides)).map((problem) =>
    describeInputProblem(problem, units),
  );
}

it('lists each missing input with the step that holds it', () => {
  const assessment = createTestAssessment({
    heightM: null,
    crownBaseM: null,
    crownWidthXM: null,
    dbhCm: null,
    crossSections: [],
  });

  expect(findInputProblems(assessment)).toEqual([
    { code: 'missing', field: 'heightM', step: 'Measurements' },
    { code: 'missing', field: 'crownBaseM', step: 'Measurements' },
    { code: 'missing', field: 'crownWidthXM', step: 'Measurements' },
    { code: 'missing', field: 'crossSections', step: 'CrossSections' },
  ]);
});

it.each<Partial<Assessment>>([
  { heightM: 120 },
  { crownBaseM: 0 },
  { dbhCm: 5 },
  { dbhCm: 1000 },
  { windSpeed: 10 },
  { windSpeed: 60 },
  { crownWidthXM: null, crownWidthYM: 8 },
])('accepts %j', (overrides) => {
  expect(listMessages(overrides)).toEqual([]);
});

it.each<[Partial<Assessment>, string]>([
  [{ heightM: 120.1 }, 'Height must be between 1 and 120 m'],
  [{ heightM: NaN }, 'Height must be between 1 and 120 m'],
  [{ crownBaseM: 20 }, 'Crown base must be less than the height (20.0 m)'],
  [{ crownBaseM: -1 }, 'Crown base must be between 0 and 120 m'],
  [{ crownWidthXM: 0 }, 'Crown width must be between 0.1 and 100 m'],
  [{ crownWidthYM: -2 }, 'Second crown width must be between 0.1 and 100 m'],
  [{ dbhCm: 4.9 }, 'DBH must be between 5 and 1,000 cm'],
  [{ windSpeed: 9.9 }, 'Wind speed must be between 10 and 60 m/s'],
  [{ dragCoeff: 0 }, 'Drag coefficient must be between 0.05 and 2'],
  [{ woodStrengthMPa: 4000 }, 'Wood strength must be between 1 and 150 MPa'],
])('rejects %o', (overrides, expectedMessage) => {
  expect(listMessages(overrides)).toEqual([expectedMessage]);
});

it.each([20, null])('lists a questioned crown width once when the other is %s', (crownWidthYM) => {
  const assessment = submitMeasurement(
    createTestAssessment({ crownWidthXM: null, crownWidthYM }),
    createTestMeasurement('crownWidthXM', 36),
  );

  expect(listMessages(assessment)).toEqual(['Crown width needs your choice']);
});

it('lists a questioned DBH while no other DBH is in use', () => {
  const pendingDbh = { ...createTestMeasurement('dbhCm', 188), isSelected: false, isPending: true };

  expect(listMessages({ dbhCm: null, measurements: [pendingDbh] })).toEqual([
    'DBH needs your choice',
  ]);
});

it('states imperial limits rounded inwards, so that typing either is valid', () => {
  expect(listMessages({ windSpeed: 61 }, UNIT_FORMATTERS.imperial)).toEqual([
    'Wind speed must be between 22.4 and 134.2 mph',
  ]);
});

it.each<[string, Partial<CrossSection>, string]>([
  ['inside the crown', { heightM: 6.1 }, 'A section must be below the crown, between 0 and 6 m'],
  [
    'with two vertices',
    { outline: parsePolygon('0,0 1,0 0,0') },
    'An outline needs at least 3 points',
  ],
  [
    'with collinear vertices',
    { outline: parsePolygon('0,0 1,0 2,0') },
    'An outline must enclose some wood',
  ],
  [
    'with a NaN coordinate',
    { outline: parsePolygon('0,0 1,0 NaN,1') },
    'An outline must enclose some wood',
  ],
  [
    'that self-intersects',
    { outline: parsePolygon('0,0 1,1 1,0 0,1') },
    'An outline must not cross itself',
  ],
  ['that is mostly bark', { barkThicknessCm: 20 }, 'Bark thickness must be between 0 and 14.9 cm'],
  [
    'whose decay crosses the outline',
    { decayPolygons: [createCircle(0.1, [0.25, 0])] },
    'A decay area must lie inside its outline',
  ],
  [
    'whose decay crosses itself',
    { decayPolygons: [parsePolygon('0,0 0.1,0.1 0.1,0 0,0.1')] },
    'A decay area must not cross itself',
  ],
  ['with an empty decay polygon', { decayPolygons: [[]] }, 'A decay area needs at least 3 points'],
])('rejects a section %s', (_, overrides, expectedMessage) => {
  expect(listMessages({ crossSections: [createTestCrossSection(overrides)] })).toEqual([
    expectedMessage,
  ]);
});

it('accepts decay that only touches itself', () => {
  const decayPolygons = [parsePolygon('0,0 0.2,0 0.2,0.1 0.1,0 0,0.1')];

  expect(listMessages({ crossSections: [createTestCrossSection({ decayPolygons })] })).toEqual([]);
});

describe('a section at 1.3 m when the crown starts at 0.5 m', () => {
  const overrides = { crownBaseM: 0.5, crossSections: [createTestCrossSection({ heightM: 1.3 })] };

  it('is accepted below the load centre', () => {
    expect(listMessages(overrides)).toEqual([]);
  });

  it('is rejected at the load centre', () => {
    expect(listMessages({ ...overrides, heightM: 2.1 })).toEqual([
      'A section must be below the middle of the crown (1.3 m)',
    ]);
  });
});
