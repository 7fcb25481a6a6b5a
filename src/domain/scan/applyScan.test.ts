import { randomUUID } from 'node:crypto';

import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { recordMeasurement } from '@/domain/measurements/recordMeasurement';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';
import type { Assessment, CrossSection } from '@/domain/records';
import {
  createTestAssessment,
  createTestCircle,
  createTestCrossSection,
  TEST_TIMESTAMP,
} from '@/testing/records';

import { applyScan, removeScans } from './applyScan';

const SCAN = { id: 'new-scan', capturedAt: TEST_TIMESTAMP };
const SCANNED_OUTLINE = createTestCircle(0.41);
const DECAY = { decayPolygons: [createTestCircle(0.1)], decayMeasuredAt: TEST_TIMESTAMP };

function createFindings({ needsReview = false } = {}): ScanFindings {
  const stem = { outline: SCANNED_OUTLINE, coverage: 1, inferredEdgeIndices: [], needsReview };
  return {
    crown: { heightM: 21.94, crownBaseM: 7, crownWidthXM: 12, crownWidthYM: 11 },
    dbhCm: 82,
    sections: [
      {
        heightM: 1,
        originM: [0, 0, 1],
        normal: [0, 0, 1],
        leanDeg: 0,
        slicePoints: [],
        stems: [stem],
      },
    ],
  };
}

function applyTestScan(assessment: Assessment, findings = createFindings()) {
  return applyScan(assessment, SCAN, findings, randomUUID);
}

function createDraft(...sections: Partial<CrossSection>[]) {
  return createTestAssessment({
    crossSections: sections.map((section) => createTestCrossSection({ heightM: 1, ...section })),
  });
}

describe('applyScan', () => {
  it('adds a section with the scanned outline', () => {
    expect(applyTestScan(createDraft()).crossSections).toMatchObject([
      { heightM: 1, outline: SCANNED_OUTLINE, extraction: { scanId: SCAN.id } },
    ]);
  });

  it('fills the measurements', () => {
    expect(applyTestScan(createDraft())).toMatchObject({
      heightM: 21.9,
      crownBaseM: 7,
      crownWidthXM: 12,
      crownWidthYM: 11,
      dbhCm: 82,
    });
  });

  it('takes no width from a crown that is cropped on one side', () => {
    const crown = { heightM: 22, crownBaseM: 7, crownWidthXM: 12, crownWidthYM: null };
    const draft = { ...createDraft(), crownWidthXM: null };

    expect(applyTestScan(draft, { ...createFindings(), crown })).toMatchObject({
      heightM: 22,
      crownWidthXM: null,
    });
  });

  it('keeps a height that the user measured', () => {
    const height = createMeasurement('heightM', {
      id: 'typed',
      value: 25,
      source: 'manual',
      measuredAt: TEST_TIMESTAMP,
    });

    expect(applyTestScan(recordMeasurement(createDraft(), height)).heightM).toBe(25);
  });

  it('keeps the decay of a section whose outline it replaces', () => {
    const [section] = applyTestScan(createDraft(DECAY)).crossSections;

    expect(section).toMatchObject({ outline: SCANNED_OUTLINE, decayPolygons: [expect.any(Array)] });
  });

  it('keeps an outline that the user drew', () => {
    const draft = createDraft({ outlineSource: 'drawn' });

    expect(applyTestScan(draft).crossSections).toEqual(draft.crossSections);
  });

  it('replaces an outline that was drawn for an earlier assessment', () => {
    const draft = createDraft({ outlineSource: 'drawn', isOutlineCarriedOver: true });

    expect(applyTestScan(draft).crossSections[0].outline).toEqual(SCANNED_OUTLINE);
  });

  it('keeps a taped circle when the scanned outline needs review', () => {
    const draft = createDraft({ outlineSource: 'circle' });

    expect(applyTestScan(draft, createFindings({ needsReview: true })).crossSections).toEqual(
      draft.crossSections,
    );
  });

  it('drops an earlier scan that no section uses', () => {
    expect(applyTestScan({ ...createDraft(), scanIds: ['old-scan'] }).scanIds).toEqual([SCAN.id]);
  });
});

describe('removeScans', () => {
  it('removes what came from the scan alone', () => {
    expect(removeScans(applyTestScan(createDraft()))).toMatchObject({
      scanIds: [],
      crossSections: [],
      heightM: null,
      dbhCm: null,
    });
  });

  it('keeps a scanned section that has decay', () => {
    expect(removeScans(applyTestScan(createDraft(DECAY))).crossSections).toHaveLength(1);
  });
});
