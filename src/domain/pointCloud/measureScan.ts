import { polygonHull } from 'd3-polygon';

import { DEFAULT_SECTION_HEIGHTS_M } from '@/domain/crossSection/sectionList';
import { computePerimeter } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { scaleProgress, type Task } from '@/domain/task';
import { CM_PER_METRE } from '@/domain/units';

import { cutSection } from './extractSection';
import { measureCrown, type CrownDimensions } from './measureCrown';
import { STEM_AXIS } from './parameters';
import type { ExtractedSection, ScanModel } from './types';

/** What a scan offers to an assessment. */
export interface ScanFindings {
  /** Null for a scan that ends below the top of the tree. */
  crown: CrownDimensions | null;
  /** Null unless the scan shows the stem at breast height. */
  dbhCm: number | null;
  /** One for each default height. */
  sections: ExtractedSection[];
}

/** Returns the diameter that a girth tape reads: the convex hull's perimeter divided by π. */
export function computeGirthDiameterCm(outline: Polygon): number {
  return (CM_PER_METRE * computePerimeter(polygonHull(outline) ?? outline)) / Math.PI;
}

export function* extractSections(model: ScanModel, heightsM: number[]): Task<ExtractedSection[]> {
  const sections: ExtractedSection[] = [];
  for (const heightM of heightsM) {
    const progress = sections.length / heightsM.length;
    sections.push(yield* scaleProgress(cutSection(model, heightM), progress, progress));
  }
  return sections;
}

export function* measureScan(model: ScanModel): Task<ScanFindings> {
  const sections = yield* scaleProgress(extractSections(model, DEFAULT_SECTION_HEIGHTS_M), 0, 0.5);
  const crown = yield* scaleProgress(measureCrown(model), 0.5, 1);
  const stem = sections.find(({ heightM }) => heightM === BREAST_HEIGHT_M)?.stems[0];
  const tracedTopM = model.stemAxis.at(-1)?.centerM[2] ?? 0;
  const isStemTraced = tracedTopM > BREAST_HEIGHT_M - STEM_AXIS.minStepM;
  const dbhCm = stem && isStemTraced ? computeGirthDiameterCm(stem.outline) : null;
  return { crown, dbhCm, sections };
}
