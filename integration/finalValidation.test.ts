import { createUpsert, registerTestClient } from '@dev/backend/testClient';
import fc from 'fast-check';

import { findInputProblems } from '@/domain/assessment/findInputProblems';
import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import {
  createTestAssessment,
  createTestCircle,
  createTestCrossSection,
  createTestTree,
} from '@/testing/records';

import { realServer } from './support/realServer';

/** Mostly `typicalValue`, and otherwise a value at or just past a limit. */
function varyValue<Value>(typicalValue: Value, ...edgeValues: Value[]) {
  return fc.oneof(
    { arbitrary: fc.constant(typicalValue), weight: 3 },
    fc.constantFrom(...edgeValues),
  );
}

const sectionArbitrary = fc
  .record({
    heightM: varyValue(1, -0.1, 0, 6),
    radiusM: varyValue(0.3, 0.025, 5),
    barkThicknessCm: varyValue(0, 2, 10),
    decayRatio: fc.constantFrom(0, 0.01, 0.5, 0.99, 1),
  })
  .map(({ radiusM, decayRatio, ...fields }) =>
    createTestCrossSection({
      ...fields,
      outline: createTestCircle(radiusM),
      decayPolygons: decayRatio > 0 ? [createTestCircle(radiusM * decayRatio)] : [],
    }),
  );

const inputsArbitrary = fc.record({
  heightM: varyValue(20, 0.99, 1, 120, 120.01),
  crownBaseM: varyValue(6, -0.1, 0, 19.99, 20),
  crownWidthXM: varyValue(10, null, 0, 0.1, 60),
  crownWidthYM: varyValue(null, 0, 14),
  dbhCm: varyValue(60, null, 4.99, 5, 1000, 1000.01),
  windSpeed: varyValue(25, 9.99, 10, 60, 60.01),
  dragCoeff: varyValue(0.25, 0, 0.1, 1),
  woodStrengthMPa: varyValue(20, 0, 5, 100),
  crossSections: fc.array(sectionArbitrary, { minLength: 1, maxLength: 2 }),
});

it('accepts every assessment that the app lets a user finalise', async () => {
  const tree = createTestTree();
  const finals = fc
    .sample(inputsArbitrary, { seed: 1, numRuns: 200 })
    .map((inputs) => createTestAssessment({ ...inputs, treeId: tree.id }))
    .filter((draft) => findInputProblems(draft).length === 0)
    .map((draft) => createUpsert('assessments', createTestFinalAssessment(draft)));
  const client = await registerTestClient(realServer.apiUrl);

  const { data } = await client.http.post('/sync/push', {
    items: [createUpsert('trees', tree), ...finals],
  });

  expect(data.refusedRecords).toBeUndefined();
  expect(data.results.length).toBeGreaterThan(30);
});
