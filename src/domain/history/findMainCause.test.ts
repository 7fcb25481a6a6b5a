import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import type { Assessment, CrossSection } from '@/domain/records';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestCircle, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { describeMainCause } from './describeMainCause';
import { findMainCause } from './findMainCause';

function setSection(overrides: Partial<CrossSection>) {
  return { crossSections: [createTestCrossSection(overrides)] };
}

function setDecay(radiusM: number, overrides: Partial<CrossSection> = {}) {
  return setSection({
    decayPolygons: [createTestCircle(radiusM)],
    decayMeasuredAt: TEST_TIMESTAMP,
    ...overrides,
  });
}

function findCause(earlier: Partial<Assessment>, later: Partial<Assessment>) {
  return findMainCause(createTestFinalAssessment(earlier), createTestFinalAssessment(later));
}

it.each<[string, Partial<Assessment>, Partial<Assessment>]>([
  ['decay', setDecay(0.15), setDecay(0.22)],
  ['decayData', {}, setDecay(0.22)],
  ['trunkSize', {}, setSection({ outline: createTestCircle(0.32) })],
  ['outlineSource', {}, setSection({ outline: createTestCircle(0.32), outlineSource: 'scan' })],
  ['bark', {}, setSection({ barkThicknessCm: 2 })],
  ['crownSize', {}, { crownWidthXM: 12 }],
  ['windSpeed', {}, { windSpeed: 30 }],
  ['exposure', {}, { exposure: 'urban' }],
  ['dragCoeff', {}, { dragCoeff: 0.3 }],
  ['woodStrength', {}, { woodStrengthMPa: 30 }],
  ['unmatchedSection', {}, setSection({ heightM: 0.3 })],
])('returns %s when only that changed', (expected, earlier, later) => {
  expect(findCause(earlier, later)?.cause).toBe(expected);
});

it.each<[string, Partial<CrossSection>]>([
  ['trunkSize', { outline: createTestCircle(0.32) }],
  ['bark', { barkThicknessCm: 2 }],
])('returns %s when it changed the wall around an unchanged cavity', (expected, overrides) => {
  expect(findCause(setDecay(0.27), setDecay(0.27, overrides))?.cause).toBe(expected);
});

it('returns decay when the cavity grew faster than the trunk', () => {
  const later = setDecay(0.29, { outline: createTestCircle(0.32) });

  expect(findCause(setDecay(0.24), later)).toMatchObject({ cause: 'decay', direction: 'drop' });
});

it('returns crownSource when the wider axis was not measured before', () => {
  expect(findCause({}, { crownWidthYM: 14 })?.cause).toBe('crownSource');
});

it('returns null when the factor moved by less than 1%', () => {
  expect(findCause({}, { crownWidthXM: 10.05 })).toBeNull();
});

it('weighs wind speed by its square', () => {
  // 10% more wind adds 21% of load, against 15% from the crown.
  expect(findCause({}, { windSpeed: 27.5, crownWidthXM: 11.5 })?.cause).toBe('windSpeed');
});

it('ignores a larger change that moved the factor the other way', () => {
  const later = { woodStrengthMPa: 52, crownWidthXM: 12.5, dragCoeff: 0.3 };

  expect(findCause({}, later)).toMatchObject({ cause: 'crownSize', direction: 'drop' });
});

describe('when a newly measured section governs', () => {
  const base = createTestCrossSection({ heightM: 0.3 });

  it('returns windSpeed if that moved the factor more', () => {
    const later = { windSpeed: 35, crossSections: [base, createTestCrossSection()] };

    expect(findCause({}, later)?.cause).toBe('windSpeed');
  });

  it('returns decay at another section if that moved the factor more', () => {
    const [decayed] = setDecay(0.25).crossSections;
    const later = { crossSections: [{ ...decayed, id: base.id, heightM: 0.3 }, decayed] };

    expect(findCause(setDecay(0.15), later)).toMatchObject({ cause: 'decay', sectionHeightM: 1 });
  });

  it('returns that section if it moved the factor most', () => {
    const hollowBase = { ...base, decayPolygons: [createTestCircle(0.25)] };
    const later = { windSpeed: 26, crossSections: [hollowBase, createTestCrossSection()] };

    expect(findCause({}, later)).toMatchObject({ cause: 'unmatchedSection', sectionHeightM: 0.3 });
  });
});

it('returns decay when the safety factor falls to 0', () => {
  expect(findCause(setDecay(0.15), setDecay(0.3))?.cause).toBe('decay');
});

it('describes the cause in the units of the user', () => {
  const mainCause = findCause(setDecay(0.15), setDecay(0.22));

  expect(describeMainCause(mainCause, UNIT_FORMATTERS.imperial)).toBe(
    'Most of the drop comes from decay at 3.3 ft.',
  );
});
