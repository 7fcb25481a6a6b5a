import { createMeasurement } from '@/domain/measurements/createMeasurement';
import type { Assessment } from '@/domain/records';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestAssessment, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { getWizardProgress } from './wizardProgress';

function getProgress(overrides: Partial<Assessment>) {
  return getWizardProgress(createTestAssessment(overrides), null, UNIT_FORMATTERS.metric);
}

it('suggests the first step that lacks an input', () => {
  expect(getProgress({ crownBaseM: null, crossSections: [] }).nextStep).toBe('Measurements');
});

it('suggests Result when the required inputs are present', () => {
  expect(getProgress({}).nextStep).toBe('Result');
});

it('marks a step with an out-of-range input as invalid', () => {
  expect(getProgress({ windSpeed: 70 }).steps.SiteAndWind.state).toBe('invalid');
});

it('marks tomography as optional while every section is assumed solid', () => {
  expect(getProgress({}).steps.Tomography).toEqual({ state: 'optional', summary: 'Assumed solid' });
});

it('dates carried-over decay by its oldest section', () => {
  const crossSections = ['2026-06-15T12:00:00.000Z', '2025-03-15T12:00:00.000Z'].map(
    (decayMeasuredAt) => createTestCrossSection({ decayMeasuredAt, isDecayCarriedOver: true }),
  );

  expect(getProgress({ crossSections }).steps.Tomography).toEqual({
    state: 'carriedOver',
    summary: 'Decay from Mar\u00A02025',
  });
});

it('suggests Measurements while a value is carried over', () => {
  const reading = { id: 'id', value: 20, source: 'manual' as const, measuredAt: TEST_TIMESTAMP };
  const height = {
    ...createMeasurement('heightM', reading),
    isSelected: true,
    isCarriedOver: true,
  };

  expect(getProgress({ measurements: [height] }).nextStep).toBe('Measurements');
});

it.each([
  [[0.3, 1.25], '0.3 m, 1.25 m'],
  [[0.3, 1, 1.3, 2], '4 sections'],
])('summarises sections at %j m as "%s"', (heightsM, expected) => {
  const crossSections = heightsM.map((heightM) => createTestCrossSection({ heightM }));

  expect(getProgress({ crossSections }).steps.CrossSections.summary).toBe(expected);
});

it('keeps the decimal of the design wind speed', () => {
  expect(getProgress({ windSpeed: 32.7 }).steps.SiteAndWind.summary).toContain('32.7 m/s');
});
