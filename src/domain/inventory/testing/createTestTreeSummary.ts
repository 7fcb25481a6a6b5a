import type { TreeSummary } from '@/domain/treeSummary';
import { createTestTree } from '@/testing/records';

export function createTestTreeSummary(overrides: Partial<TreeSummary> = {}): TreeSummary {
  return {
    ...createTestTree(),
    priority: 'none',
    nextInspectionOn: null,
    hasOpenDraft: false,
    ...overrides,
  };
}
