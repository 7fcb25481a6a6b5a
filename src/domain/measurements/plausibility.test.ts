import { findImplausibility } from './plausibility';
import { createMeasuredAssessment, createTestMeasurement } from './testing/measurements';

it.each([
  { field: 'heightM', reference: 12, value: 40, code: 'feetAsMetres', corrected: 12.192 },
  { field: 'heightM', reference: 20, value: 6.096, code: 'metresAsFeet', corrected: 20 },
  { field: 'dbhCm', reference: 70, value: 220, code: 'girthAsDiameter', corrected: 70.028 },
  { field: 'dbhCm', reference: 70, value: 28, code: 'inchesAsCentimetres', corrected: 71.12 },
  { field: 'dbhCm', reference: 70, value: 177.8, code: 'centimetresAsInches', corrected: 70 },
] as const)('returns $code for $field $value beside $reference', (testCase) => {
  const { field, reference, value, code, corrected } = testCase;
  const assessment = createMeasuredAssessment(
    createTestMeasurement(field, reference, { source: 'scan' }),
  );

  expect(findImplausibility(assessment, createTestMeasurement(field, value))).toEqual({
    code,
    correctedValue: expect.closeTo(corrected, 3),
  });
});

it('returns feetAsMetres for a height of 65 m with no other value', () => {
  const measurement = createTestMeasurement('heightM', 65);

  expect(findImplausibility(createMeasuredAssessment(), measurement)?.code).toBe('feetAsMetres');
});

it('returns null for a height of 65 m that the previous assessment supports', () => {
  const previous = { ...createTestMeasurement('heightM', 64), isCarriedOver: true };

  expect(
    findImplausibility(createMeasuredAssessment(previous), createTestMeasurement('heightM', 65)),
  ).toBeNull();
});

it('returns null for an ordinary height', () => {
  const measurement = createTestMeasurement('heightM', 24.6);

  expect(findImplausibility(createMeasuredAssessment(), measurement)).toBeNull();
});
