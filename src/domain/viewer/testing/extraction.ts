import type { OutlineExtraction } from '@/domain/records';

export function createTestExtraction(
  overrides: Partial<OutlineExtraction> = {},
): OutlineExtraction {
  return {
    scanId: 'scan-1',
    originM: [0, 0, 1],
    normal: [0, 0, 1],
    coverage: 1,
    inferredEdgeIndices: [],
    leanDeg: 0,
    stemCount: 1,
    needsReview: false,
    isEdited: false,
    ...overrides,
  };
}
