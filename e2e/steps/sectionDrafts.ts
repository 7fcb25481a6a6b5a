import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { applyExtractedSection } from '@/domain/crossSection/scannedSection';
import { DEFAULT_SECTION_HEIGHTS_M } from '@/domain/crossSection/sectionList';
import { buildScanModel } from '@/domain/pointCloud/buildScanModel';
import { extractSection } from '@/domain/pointCloud/extractSection';
import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { CrossSection } from '@/domain/records';
import { runTaskSync } from '@/domain/task';
import { createTestScan } from '@/services/sync/testing/records';
import { createTestAssessment, createTestTree } from '@/testing/records';
import type { DemoRecords } from '@dev/demo/types';
import { sampleTrunk } from '@dev/generators/sampleTrunk';
import { createTrunkShape } from '@dev/generators/trunkShape';

import type { Account } from '../support/fixtures';
import { signInWithRecords } from './demo';
import { openTree } from './trees';
import { startAssessment } from './wizard';

/** Returns a tree whose draft has the measurements of a 20 m tree and `crossSections`. */
export function createDraftRecords(crossSections: CrossSection[]): DemoRecords {
  const tree = createTestTree({ tag: 'T-014' });
  const draft = createTestAssessment({ treeId: tree.id, crossSections });
  return { trees: [tree], assessments: [draft], scans: [], files: new Map() };
}

/** A stem scanned three quarters round, with a second stem 0.75 m to its west. */
export function createTwinStemCloud(): PointCloud {
  const mainStem = sampleTrunk(createTrunkShape({ radiusM: 0.3, lobeDepth: 0.05 }), {
    scannedArcDeg: 270,
  });
  const secondStem = sampleTrunk(createTrunkShape({ seed: 2, radiusM: 0.2 }));
  const shiftedPositions = secondStem.positions.map((value, index) =>
    index % 3 === 0 ? value - 0.75 : value,
  );
  return {
    positions: Float32Array.from([...mainStem.positions, ...shiftedPositions]),
    colors: null,
  };
}

/** Returns a tree whose draft has `cloud` as its scan, cut at the default heights. */
export function createScannedDraftRecords(cloud: PointCloud): DemoRecords {
  const {
    trees,
    assessments: [draft],
  } = createDraftRecords([]);
  const scan = createTestScan({ assessmentId: draft.id, pointCount: cloud.positions.length / 3 });
  const model = runTaskSync(buildScanModel(cloud));
  const crossSections = DEFAULT_SECTION_HEIGHTS_M.flatMap((heightM) =>
    applyExtractedSection([], extractSection(model, heightM), {
      id: randomUUID(),
      scanId: scan.id,
      measuredAt: scan.capturedAt,
    }),
  );
  return {
    trees,
    assessments: [{ ...draft, crossSections, scanIds: [scan.id] }],
    scans: [scan],
    files: new Map([[`/scans/${scan.id}/file`, runTaskSync(writeStoredPly(cloud))]]),
  };
}

/** Stores `records` on the server, signs in and opens their draft in the wizard. */
export async function openDraftRecords(page: Page, account: Account, records: DemoRecords) {
  await signInWithRecords(page, account, records);
  await openTree(page, records.trees[0].tag);
  await startAssessment(page);
}
