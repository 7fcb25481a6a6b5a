import type { Region } from '@/domain/geometry/types';
import { buildScanModel } from '@/domain/pointCloud/buildScanModel';
import { extractSection } from '@/domain/pointCloud/extractSection';
import { parseScanFile } from '@/domain/pointCloud/formats/parseScanFile';
import { computeDirectionalModuli } from '@/domain/statics/sectionModulus';
import { runTaskSync } from '@/domain/task';

import type { RenderedPhotoSet } from './renderPhotoSet';

function computeWeakestModulus(region: Region): number {
  return computeDirectionalModuli(region)[0].sectionModulusM3;
}

/** Returns the relative error of each section that the app extracts from a scan's file. */
export function measureModulusErrors(scanFile: Uint8Array, truth: RenderedPhotoSet): number[] {
  const model = runTaskSync(buildScanModel(runTaskSync(parseScanFile(scanFile)).cloud));
  return truth.sections.map(({ heightM, outline }) => {
    const outlines = extractSection(model, heightM).stems.map((stem) => stem.outline);
    return computeWeakestModulus(outlines) / computeWeakestModulus([outline]) - 1;
  });
}
