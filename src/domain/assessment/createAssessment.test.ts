import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { recordMeasurement } from '@/domain/measurements/recordMeasurement';
import {
  createTestAssessment,
  createTestCircle,
  createTestCrossSection,
  TEST_TIMESTAMP,
} from '@/testing/records';

import { createAssessment, type AssessmentSeed } from './createAssessment';
import { createTestFinalAssessment } from './testing/assessments';

const SEED: AssessmentSeed = {
  id: 'new-id',
  treeId: 'tree-id',
  ownerId: 'owner-id',
  createdAt: '2027-01-09T09:00:00.000Z',
  windSpeed: 30,
  woodStrengthMPa: 21,
  woodStrengthBasis: 'species',
};

describe('a first assessment', () => {
  it('is a draft with sequence 1', () => {
    expect(createAssessment(SEED, [])).toMatchObject({ state: 'draft', sequence: 1 });
  });

  it('takes the default wind speed and wood strength', () => {
    expect(createAssessment(SEED, [])).toMatchObject({ windSpeed: 30, woodStrengthMPa: 21 });
  });
});

describe('a re-evaluation', () => {
  it('takes the highest sequence plus 1', () => {
    const history = [createTestFinalAssessment({ sequence: 3 }), createTestFinalAssessment()];

    expect(createAssessment(SEED, history).sequence).toBe(4);
  });

  it('is prefilled from the final with the highest sequence', () => {
    const history = [
      createTestFinalAssessment({ sequence: 2, heightM: 22 }),
      createTestFinalAssessment({ sequence: 1, heightM: 21 }),
      createTestAssessment({ sequence: 3, heightM: 23 }),
    ];

    expect(createAssessment(SEED, history).heightM).toBe(22);
  });

  it('has no computed figure', () => {
    expect(createAssessment(SEED, [createTestFinalAssessment()])).toMatchObject({
      safetyFactor: null,
      result: null,
      crossSections: [{ safetyFactor: null }],
    });
  });

  it('marks a measurement as carried over and keeps its date', () => {
    const height = createMeasurement('heightM', {
      id: 'height-id',
      value: 20,
      source: 'manual',
      measuredAt: TEST_TIMESTAMP,
    });
    const previous = createTestFinalAssessment(recordMeasurement(createTestAssessment(), height));

    expect(createAssessment(SEED, [previous]).measurements).toMatchObject([
      { isCarriedOver: true, measuredAt: TEST_TIMESTAMP },
    ]);
  });

  it('marks only measured decay as carried over', () => {
    const crossSections = [
      createTestCrossSection({ heightM: 0.3 }),
      createTestCrossSection({
        decayPolygons: [createTestCircle(0.1)],
        decayMeasuredAt: TEST_TIMESTAMP,
      }),
    ];

    const draft = createAssessment(SEED, [createTestFinalAssessment({ crossSections })]);

    expect(draft.crossSections.map((section) => section.isDecayCarriedOver)).toEqual([false, true]);
  });

  it('keeps an overridden wood strength', () => {
    const previous = createTestFinalAssessment({ woodStrengthBasis: 'override' });

    expect(createAssessment(SEED, [previous]).woodStrengthMPa).toBe(40);
  });

  it('replaces a default wood strength with the current default', () => {
    const previous = createTestFinalAssessment({ woodStrengthBasis: 'genus' });

    expect(createAssessment(SEED, [previous]).woodStrengthMPa).toBe(21);
  });

  it('keeps an urgent priority with the date of its observation', () => {
    const health = { ...createTestAssessment().health, priority: 'urgent' as const };

    expect(createAssessment(SEED, [createTestFinalAssessment({ health })]).health).toMatchObject({
      priority: 'urgent',
      carriedOverFrom: TEST_TIMESTAMP,
    });
  });
});
