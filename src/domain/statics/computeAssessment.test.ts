import { InvalidInputError } from '@/domain/assessment/inputProblem';
import { createCircle } from '@/domain/geometry/shapes';
import { parsePolygon } from '@/domain/geometry/testing/shapes';
import type { Assessment, CrossSection } from '@/domain/records';
import { createTestAssessment, createTestCrossSection } from '@/testing/records';

import { computeAssessment } from './computeAssessment';

function computeTestAssessment(overrides: Partial<Assessment> = {}) {
  return computeAssessment(createTestAssessment(overrides));
}

describe('a 20 m tree with a 10 m crown from 6 m, on a round 60 cm stem of 40 MPa, at 25 m/s', () => {
  it.each([
    ['crownAreaM2', 109.9557],
    ['windLoadN', 10531.7],
    ['bendingMomentNm', 126380.4],
    ['criticalWindSpeed', 64.767],
    ['hurricaneSafetyFactor', 3.923],
  ] as const)('has the closed-form %s of %d', (field, expected) => {
    expect(computeTestAssessment().result[field] / expected).toBeCloseTo(1, 2);
  });

  it.each([
    ['open', 6.7117],
    ['suburban', 9.2896],
    ['urban', 13.6974],
  ] as const)('has in %s exposure the closed-form safetyFactor of %d', (exposure, expected) => {
    expect(computeTestAssessment({ exposure }).safetyFactor / expected).toBeCloseTo(1, 2);
  });
});

it('needs only the id, height, outline and decay of a section', () => {
  const section = { id: 'base', heightM: 1, outline: createCircle(0.3), decayPolygons: [] };

  const { crossSections } = computeAssessment({
    ...createTestAssessment(),
    crossSections: [section],
  });

  expect(crossSections).toMatchObject([
    {
      id: 'base',
      areaM2: expect.closeTo(0.2827, 3),
      sectionModulusM3: expect.closeTo(0.0212, 4),
      safetyFactor: expect.closeTo(6.71, 2),
    },
  ]);
});

it.each([
  [14, 8],
  [8, 14],
  [14, null],
  [null, 14],
])('uses a width of 14 m when the crown widths are %s and %s', (crownWidthXM, crownWidthYM) => {
  const { result } = computeTestAssessment({ crownWidthXM, crownWidthYM });

  expect(result.crownAreaM2).toBeCloseTo(Math.PI * 7 ** 2);
});

it('is governed by the section with the smallest safety factor', () => {
  const hollowSection = createTestCrossSection({ decayPolygons: [createCircle(0.24)] });
  const crossSections = [createTestCrossSection({ heightM: 0.3 }), hollowSection];

  expect(computeTestAssessment({ crossSections })).toMatchObject({
    governingSectionId: hollowSection.id,
    safetyFactor: expect.closeTo(6.7117 * (1 - 0.8 ** 4), 2),
  });
});

it('returns a safety factor of 0 when decay fills a section', () => {
  const crossSections = [createTestCrossSection({ decayPolygons: [createCircle(0.3)] })];

  expect(computeTestAssessment({ crossSections }).safetyFactor).toBe(0);
});

it('throws an error that names the invalid field and its value', () => {
  expect(() => computeTestAssessment({ windSpeed: 61 })).toThrow(/windSpeed.*61/);
});

it.each<Partial<Assessment>>([
  { heightM: null },
  { heightM: 0.9, crownBaseM: 0.5 },
  { heightM: 121 },
  { heightM: NaN },
  { crownBaseM: null },
  { crownBaseM: 20 },
  { crownBaseM: 25 },
  { crownBaseM: NaN },
  { crownWidthXM: null },
  { crownWidthYM: NaN },
  { dbhCm: 4 },
  { dbhCm: 1001 },
  { windSpeed: 9 },
  { windSpeed: -25 },
  { windSpeed: Infinity },
  { exposure: undefined },
  { dragCoeff: undefined },
  { woodStrengthMPa: 0 },
  { crossSections: [] },
])('rejects %o and names the first of those fields', (overrides) => {
  expect(() => computeTestAssessment(overrides)).toThrow(`${Object.keys(overrides)[0]}: `);
});

it.each<[string, Partial<CrossSection>]>([
  ['is below ground', { heightM: -0.1 }],
  ['is above the load centre', { heightM: 14 }],
  ['has two vertices', { outline: parsePolygon('0,0 1,0') }],
  ['crosses itself', { outline: parsePolygon('0,0 1,1 1,0 0,0.5') }],
  ['is traced twice', { outline: [...createCircle(0.3), ...createCircle(0.3)] }],
  ['doubles back along an edge', { outline: parsePolygon('0,0 2,0 1,0 1,1 0,1') }],
  ['has decay across its outline', { decayPolygons: [createCircle(0.1, [0.25, 0])] }],
  ['has decay beside its outline', { decayPolygons: [createCircle(0.1, [1, 0])] }],
  ['has decay around its outline', { decayPolygons: [createCircle(0.4)] }],
  ['has decay with a NaN vertex', { decayPolygons: [parsePolygon('0,0 0.1,0 NaN,0.1')] }],
  ['has decay that crosses itself', { decayPolygons: [parsePolygon('0,0 0.1,0.1 0.1,0 0,0.1')] }],
  ['has decay that winds twice', { decayPolygons: [[...createCircle(0.2), ...createCircle(0.1)]] }],
])('rejects a second section that %s', (_, overrides) => {
  const crossSections = [
    createTestCrossSection({ heightM: 0.3 }),
    createTestCrossSection(overrides),
  ];

  expect(() => computeTestAssessment({ crossSections })).toThrow(InvalidInputError);
});
