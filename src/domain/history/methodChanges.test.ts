import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import {
  createMeasuredAssessment,
  createTestMeasurement,
} from '@/domain/measurements/testing/measurements';
import type { CrossSection, MeasurementSource } from '@/domain/records';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import { matchSections } from './matchSections';
import { describeSectionMethodChanges, describeSourceChanges } from './methodChanges';

function measureDbh(source: MeasurementSource) {
  return createMeasuredAssessment(createTestMeasurement('dbhCm', 60, { source }));
}

function describeSectionChange(overrides: Partial<CrossSection>) {
  const later = createTestFinalAssessment({ crossSections: [createTestCrossSection(overrides)] });
  const [pair] = matchSections(createTestFinalAssessment(), later);
  return describeSectionMethodChanges(pair, UNIT_FORMATTERS.metric);
}

it('flags a changed measurement source', () => {
  expect(describeSourceChanges(measureDbh('manual'), measureDbh('scan'))).toEqual([
    'DBH: the source changed from manual to scan.',
  ]);
});

it('does not flag an unchanged measurement source', () => {
  expect(describeSourceChanges(measureDbh('scan'), measureDbh('scan'))).toEqual([]);
});

it('flags a changed height method of the same source', () => {
  const [earlier, later] = (['sine', 'tangent'] as const).map((method) =>
    createMeasuredAssessment(
      createTestMeasurement('heightM', 20, { source: 'rangefinder', method }),
    ),
  );

  expect(describeSourceChanges(earlier, later)).toEqual([
    'Total height: the method changed from two shots (sine) to three-point (tangent).',
  ]);
});

it('flags a changed source of decay data', () => {
  expect(describeSectionChange({ decayPolygons: [createTestCircle(0.1)] })).toEqual([
    'The decay data at 1.0 m changed from none (assumed solid) to a drawing.',
  ]);
});

it('flags a changed outline source', () => {
  expect(describeSectionChange({ outlineSource: 'scan' })).toEqual([
    'The outline at 1.0 m changed from a circle to a scan.',
  ]);
});

it('flags a changed bark deduction', () => {
  expect(describeSectionChange({ barkThicknessCm: 2 })).toEqual([
    'The bark deducted at 1.0 m changed from 0.0 cm to 2.0 cm.',
  ]);
});

it('flags a section that was measured at another height', () => {
  expect(describeSectionChange({ heightM: 0.9 })).toEqual([
    'The section at 0.9 m was measured at 1.0 m before.',
  ]);
});
