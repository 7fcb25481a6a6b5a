import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { recordMeasurement } from '@/domain/measurements/recordMeasurement';
import type { CrossSection, MeasurementSource } from '@/domain/records';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestAssessment, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { matchSections } from './matchSections';
import { describeSectionMethodChanges, describeSourceChanges } from './methodChanges';

function measureDbh(source: MeasurementSource) {
  const reading = { id: 'dbh-id', value: 60, source, measuredAt: TEST_TIMESTAMP };
  return recordMeasurement(createTestAssessment(), createMeasurement('dbhCm', reading));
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
