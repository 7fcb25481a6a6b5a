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
