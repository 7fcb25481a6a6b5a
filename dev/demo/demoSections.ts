import { randomUUID } from 'node:crypto';

import { range } from 'd3-array';

import { applyTomogram } from '@/domain/crossSection/applyTomogram';
import { createCrossSection } from '@/domain/crossSection/createCrossSection';
import { setDrawnDecay } from '@/domain/crossSection/decayEdits';
import { DEFAULT_SECTION_HEIGHTS_M } from '@/domain/crossSection/sectionList';
import { setTomogramReference } from '@/domain/crossSection/tomogramEdits';
import { buildDecayFromWalls, computeWoodRadiusCm } from '@/domain/crossSection/wallThickness';
import { getScanFileKey } from '@/domain/fileKeys';
import { convertToRadians } from '@/domain/numbers';
import { buildScanModel } from '@/domain/pointCloud/buildScanModel';
import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import { measureScan } from '@/domain/pointCloud/measureScan';
import type { Assessment, CrossSection, Scan } from '@/domain/records';
import { applyScan } from '@/domain/scan/applyScan';
import { runTaskSync } from '@/domain/task';
import { readTomographyFile } from '@/domain/tomography/readTomographyFile';
import { getPercentile95Reference } from '@/domain/tomography/referenceVelocity';
import { generateTomogram } from '@dev/generators/generateTomogram';
import { generateTree } from '@dev/generators/generateTree';
import { getTrunkOutline } from '@dev/generators/trunkShape';

import type { DemoRecords, TreeState, VisitSpec } from './types';

const SCAN_POINT_COUNT = 260_000;
const DRAWN_VERTEX_COUNT = 40;
const DRILL_BEARINGS_DEG = range(0, 360, 60);
const WIDEST_DECAY_HEIGHT_M = 0.8;
const DECAY_NARROWING_PER_M2 = 0.7;

export function drawSections(draft: Assessment, { trunk, visitedAt }: TreeState): Assessment {
  const crossSections = DEFAULT_SECTION_HEIGHTS_M.map((heightM) =>
    createCrossSection({
      id: randomUUID(),
      heightM,
      outline: getTrunkOutline(trunk, heightM, DRAWN_VERTEX_COUNT),
      outlineSource: 'drawn',
      outlineMeasuredAt: visitedAt,
    }),
  );
  return { ...draft, crossSections };
}

/** Generates a scan, adds it to `records`, and gives `draft` its outlines and measurements. */
export function scanTree(records: DemoRecords, draft: Assessment, state: TreeState): Assessment {
  const scanId = randomUUID();
  const cloud = generateTree(state.trunk, state, SCAN_POINT_COUNT);
  const scan: Scan = {
    id: scanId,
    assessmentId: draft.id,
    method: 'import',
    fileKey: getScanFileKey(scanId),
    sourceFileName: `survey-${state.visitedAt.slice(0, 10)}.ply`,
    sourceFileKey: null,
    photoSet: null,
    job: null,
    pointCount: cloud.positions.length / 3,
    uploadState: 'local',
    capturedAt: state.visitedAt,
    updatedAt: state.visitedAt,
  };
  records.scans.push(scan);
  records.files.set(`/scans/${scanId}/file`, runTaskSync(writeStoredPly(cloud)));
  const findings = runTaskSync(measureScan(runTaskSync(buildScanModel(cloud))));
  return applyScan({ ...draft, crossSections: [] }, scan, findings, randomUUID);
}

function addDrilledDecay(section: CrossSection, extent: number): CrossSection {
  const readings = DRILL_BEARINGS_DEG.map((bearingDeg) => {
    const wallFraction = (1 - extent) * (1 + 0.25 * Math.cos(convertToRadians(bearingDeg)));
    return { bearingDeg, thicknessCm: computeWoodRadiusCm(section, bearingDeg) * wallFraction };
  });
  return setDrawnDecay(section, buildDecayFromWalls(section, readings), section.outlineMeasuredAt);
}

function addTomogram(records: DemoRecords, section: CrossSection, extent: number): CrossSection {
  const fileKey = `${randomUUID()}.csv`;
  const csvText = generateTomogram(section.outline, extent);
  records.files.set(`/files/${fileKey}`, csvText);
  const file = runTaskSync(readTomographyFile(csvText));
  const decayedSection = applyTomogram(section, file, {
    fileKey,
    fileName: `tomogram-${Math.round(section.heightM * 100)}cm.csv`,
    measuredAt: section.outlineMeasuredAt,
  });
  return decayedSection.tomogram?.isReferenceChoicePending
    ? setTomogramReference(decayedSection, file, getPercentile95Reference(file.statistics))
    : decayedSection;
}

/** Gives `section` its slice of a column of decay. A tomogram's file is added to `records`. */
export function addDecay(
  records: DemoRecords,
  section: CrossSection,
  decay: VisitSpec['decay'],
): CrossSection {
  if (!decay) return section;
  const narrowing = DECAY_NARROWING_PER_M2 * (section.heightM - WIDEST_DECAY_HEIGHT_M) ** 2;
  const extent = decay.extent * (1 - narrowing);
  return decay.method === 'drill'
    ? addDrilledDecay(section, extent)
    : addTomogram(records, section, extent);
}
