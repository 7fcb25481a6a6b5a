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

it.each([
  { heightM: 20, dbhCm: 100, method: 'direct', expected: undefined },
  { heightM: 20, dbhCm: 101, method: 'direct', expected: 'girthAsDiameter' },
  { heightM: 20, dbhCm: 101, method: 'girth', expected: undefined },
  { heightM: null, dbhCm: 150, method: 'direct', expected: undefined },
  { heightM: null, dbhCm: 151, method: 'direct', expected: 'girthAsDiameter' },
] as const)(
  'returns $expected for a first $method DBH of $dbhCm at heightM $heightM',
  (testCase) => {
    const { heightM, dbhCm, method, expected } = testCase;
    const assessment = { ...createMeasuredAssessment(), heightM };
    const measurement = createTestMeasurement('dbhCm', dbhCm, { method });

    expect(findImplausibility(assessment, measurement)?.code).toBe(expected);
  },
);

it('returns diameterAsGirth for a girth of 70 cm beside a DBH of 70 cm', () => {
  const scanned = createMeasuredAssessment(createTestMeasurement('dbhCm', 70, { source: 'scan' }));
  const measurement = createTestMeasurement('dbhCm', 70 / Math.PI, { method: 'girth' });

  expect(findImplausibility(scanned, measurement)).toEqual({
    code: 'diameterAsGirth',
    correctedValue: expect.closeTo(70),
  });
});

it('returns null for an ordinary height', () => {
  const measurement = createTestMeasurement('heightM', 24.6);

  expect(findImplausibility(createMeasuredAssessment(), measurement)).toBeNull();
});
