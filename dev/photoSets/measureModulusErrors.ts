import type { Region } from '@/domain/geometry/types';
import { STORED_ORIENTATION } from '@/domain/pointCloud/normalise/orientation';
import { surveyScan } from '@/domain/pointCloud/normalise/surveyScan';
import { prepareScan } from '@/domain/pointCloud/prepareScan';
import type { PointCloud } from '@/domain/pointCloud/types';
import { computeDirectionalModuli } from '@/domain/statics/sectionModulus';
import { runTaskSync } from '@/domain/task';

import type { RenderedPhotoSet } from './renderPhotoSet';

function computeWeakestModulus(region: Region): number {
  return computeDirectionalModuli(region)[0].sectionModulusM3;
}

/** Returns the relative error of each default section that the app extracts from `cloud`. */
export function measureModulusErrors(cloud: PointCloud, truth: RenderedPhotoSet): number[] {
  const survey = runTaskSync(surveyScan(cloud, STORED_ORIENTATION));
  const { sections } = runTaskSync(prepareScan(survey)).findings;
  return truth.sections.map(({ outline }, index) => {
    const outlines = sections[index].stems.map((stem) => stem.outline);
    return computeWeakestModulus(outlines) / computeWeakestModulus([outline]) - 1;
  });
}
