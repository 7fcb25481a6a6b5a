import { createSectionWithTomogram } from '@/domain/crossSection/testing/sections';
import { createCircle } from '@/domain/geometry/shapes';
import { createRectangle } from '@/domain/geometry/testing/shapes';
import { createMeasurement } from '@/domain/measurements/createMeasurement';
import type { FieldName } from '@/domain/measurements/fields';
import type { Assessment, CrossSection, Measurement, OutlineExtraction } from '@/domain/records';
import { createHollowField, createTestTomographyFile } from '@/domain/tomography/testing/tomograms';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestAssessment, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { computeAssessment } from './computeAssessment';
import { describeWarning } from './describeWarning';

function listWarnings(overrides: Partial<Assessment>) {
  return computeAssessment(createTestAssessment(overrides)).warnings;
}

function createExtraction(overrides: Partial<OutlineExtraction>) {
  const extraction = { inferredEdgeIndices: [], leanDeg: 0, stemCount: 1, ...overrides };
  return { extraction: extraction as OutlineExtraction };
}

function createReading(fieldName: FieldName, flags: Partial<Measurement>): Measurement {
  const details = {
    id: fieldName,
    value: 10,
    source: 'manual',
    measuredAt: TEST_TIMESTAMP,
  } as const;
  return { ...createMeasurement(fieldName, details), ...flags };
}

it.each<[string, Partial<CrossSection>]>([
  ['a round, solid section', {}],
  ['an area 19% over the circle at DBH', { outline: createCircle(0.3 * Math.sqrt(1.19)) }],
  ['a wall of 33% of the radius', { decayPolygons: [createCircle(0.2)] }],
  ['a lean of exactly 10°', createExtraction({ leanDeg: 10 })],
])('has no warning for %s', (_, section) => {
  expect(listWarnings({ crossSections: [createTestCrossSection(section)] })).toEqual([]);
});

it.each<[string, Partial<CrossSection>]>([
  ['wall at 1.0 m is under 30% of the radius', { decayPolygons: [createCircle(0.22)] }],
  ['circle at 1.3 m differs from the DBH', { heightM: 1.3, outline: createCircle(0.325) }],
  ['No sound wood is left at 1.0 m', { decayPolygons: [createCircle(0.3)] }],
  ['outline at 1.0 m is partly inferred', createExtraction({ inferredEdgeIndices: [0] })],
  ['outline at 1.0 m has not been checked', createExtraction({ needsReview: true })],
  ['stem leans 14°', createExtraction({ leanDeg: 14 })],
  ['one stem of 3', createExtraction({ stemCount: 3 })],
  ['was changed after its decay was recorded', { isDecayPositionUnconfirmed: true }],
  ['outline at 1.0 m is carried over from 12 Mar 2026', { isOutlineCarriedOver: true }],
  [
    'Decay at 1.0 m is carried over from 12 Mar 2026',
    { isDecayCarriedOver: true, decayMeasuredAt: TEST_TIMESTAMP },
  ],
  [
    'is slow throughout',
    createSectionWithTomogram(createTestTomographyFile(() => 500, { stepM: 0.05 })),
  ],
  [
    'does not match the size of its outline',
    createSectionWithTomogram(createTestTomographyFile(() => 1500, { radiusM: 0.15, stepM: 0.05 })),
  ],
])('warns "%s"', (expectedText, section) => {
  expect(listWarnings({ crossSections: [createTestCrossSection(section)] })).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

it('says when a mostly decayed section is not measured against its median', () => {
  const file = createTestTomographyFile(createHollowField(0.24), { stepM: 0.03 });

  expect(listWarnings({ crossSections: [createSectionWithTomogram(file)] })).toContainEqual(
    expect.stringContaining('instead of the median'),
  );
});

it('warns when decay reaches the edge of a tomogram but not the bark', () => {
  const file = createTestTomographyFile(createHollowField(0.15, [0.15, 0]), { radiusM: 0.27 });

  expect(listWarnings({ crossSections: [createSectionWithTomogram(file)] })).toContainEqual(
    expect.stringContaining('Decay at 1.0 m reaches the edge of the tomogram'),
  );
});

it('warns when decay splits the wood', () => {
  const section = createTestCrossSection({
    decayPolygons: [createRectangle(-0.01, -0.3, 0.01, 0.3)],
  });

  expect(listWarnings({ crossSections: [section] })).toContainEqual(
    expect.stringContaining('Decay splits the wood at 1.0 m'),
  );
});

it('names every height whose area is over 20% above or below the circle at DBH', () => {
  const crossSections = [
    createTestCrossSection({ heightM: 1.3, outline: createCircle(0.3 * Math.sqrt(0.79)) }),
    createTestCrossSection({ heightM: 1 }),
    createTestCrossSection({ heightM: 0.3, outline: createCircle(0.3 * Math.sqrt(1.21)) }),
  ];

  expect(listWarnings({ crossSections })).toContainEqual(
    'Irregular trunk: the area at 0.3 m and 1.3 m differs by more than 20% from the circle at DBH.',
  );
});

it('names carried-over measurements of one day in one warning', () => {
  const flags = { isSelected: true, isCarriedOver: true };
  const measurements = [
    createReading('heightM', flags),
    createReading('crownWidthXM', flags),
    createReading('crownWidthYM', flags),
    createReading('dbhCm', flags),
  ];

  expect(listWarnings({ measurements })).toEqual([
    'The height, crown width and DBH are carried over from 12 Mar 2026.',
  ]);
});

it('warns about a DBH reading that awaits a decision', () => {
  expect(listWarnings({ measurements: [createReading('dbhCm', { isPending: true })] })).toEqual([
    expect.stringContaining('conflicting reading of the DBH'),
  ]);
});

it('words the stored warning about a fallback wood strength in imperial units', () => {
  const { result } = computeAssessment(
    createTestAssessment({ woodStrengthBasis: 'fallback', woodStrengthMPa: 14 }),
  );

  expect(describeWarning(result.warnings[0], UNIT_FORMATTERS.imperial)).toContain('2,031 psi');
});
