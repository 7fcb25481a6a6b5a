import { createTestComputedAssessment } from '@/domain/assessment/testing/assessments';
import { createTestCrossSection } from '@/testing/records';

import {
  computeReductionEffect,
  findReductionAdvice,
  listReductionPercents,
} from './crownReduction';

describe('a 10% reduction of a crown 14 m deep and 10 m wide', () => {
  const effect = computeReductionEffect(createTestComputedAssessment({ safetyFactor: 1.2 }), 0.1);

  it('takes 1.4 m of height and 1 m of width', () => {
    expect(effect.reduction).toMatchObject({
      heightReductionM: expect.closeTo(1.4),
      widthReductionM: expect.closeTo(1),
    });
  });

  it('takes 19% of the crown area', () => {
    expect(effect.crownAreaChange).toBeCloseTo(-0.19);
  });

  it('raises the safety factor through both the area and the lever arm', () => {
    expect(effect.reduction.safetyFactor).toBeCloseTo((1.2 / 0.81) * (12 / 11.3), 4);
  });
});

it('stops before the load centre of a small tree drops to its section', () => {
  const assessment = createTestComputedAssessment({
    heightM: 3,
    crownBaseM: 0,
    crossSections: [createTestCrossSection({ heightM: 1.3 })],
  });

  expect(Math.max(...listReductionPercents(assessment))).toBe(13);
});

describe('findReductionAdvice', () => {
  function findAdvice(safetyFactor: number) {
    return findReductionAdvice(createTestComputedAssessment({ safetyFactor }));
  }

  it('suggests the smallest whole percentage that reaches 1.5', () => {
    // 8% gives 1.487 and 9% gives 1.529.
    expect(findAdvice(1.2)).toMatchObject({ kind: 'sufficient', reduction: { fraction: 0.09 } });
  });

  it('still suggests exactly 30%', () => {
    expect(findAdvice(0.61)).toMatchObject({ kind: 'sufficient', reduction: { fraction: 0.3 } });
  });

  it('reports 31% as excessive', () => {
    expect(findAdvice(0.6)).toMatchObject({ kind: 'excessive', reduction: { fraction: 0.31 } });
  });

  it('has no reduction when 40% is not enough', () => {
    expect(findAdvice(0.3)).toEqual({ kind: 'excessive', reduction: null });
  });

  it('suggests none for a stable tree', () => {
    expect(findAdvice(1.5).kind).toBe('unnecessary');
  });

  it('suggests none for a tree marked urgent', () => {
    const assessment = createTestComputedAssessment({ safetyFactor: 1.2 });
    assessment.health.priority = 'urgent';

    expect(findReductionAdvice(assessment)).toEqual({ kind: 'urgent', reduction: null });
  });
});
