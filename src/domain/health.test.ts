import { createTestAssessment } from '@/testing/records';

import { computeInspectionDate, findUnprioritisedDefects, summariseHealth } from './health';
import type { Health } from './records';

function createHealth(overrides: Partial<Health>) {
  return { ...createTestAssessment().health, ...overrides };
}

describe('findUnprioritisedDefects', () => {
  it('returns the defects that the formula does not model', () => {
    const health = createHealth({ defects: ['deadwood', 'rootDecay', 'crack', 'weakFork'] });

    expect(findUnprioritisedDefects(health)).toEqual(['rootDecay', 'crack', 'weakFork']);
  });

  it('returns no defect once a priority is set', () => {
    const health = createHealth({ defects: ['crack'], priority: 'routine' });

    expect(findUnprioritisedDefects(health)).toEqual([]);
  });
});

describe('summariseHealth', () => {
  it('returns null when nothing is recorded', () => {
    expect(summariseHealth(createHealth({}))).toBeNull();
  });

  it('joins what is recorded', () => {
    const health = createHealth({ vitality: 'fair', defects: ['crack', 'cavity'] });

    expect(summariseHealth(health)).toBe('Fair vitality · 2 defects');
  });
});

it('computeInspectionDate clamps to the end of a shorter month', () => {
  expect(computeInspectionDate(new Date(2026, 7, 31), 6)).toBe('2027-02-28');
});
