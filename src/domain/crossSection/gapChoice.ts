import { polygonHull } from 'd3-polygon';

import type { Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';

import { updateReferenceChoice } from './referenceChoice';
import { updateTomogram } from './tomogramEdits';

/** Adds the gaps in the readings of `file` to its decay, as if they held slow points. */
export function countGapsAsDecay(section: CrossSection, { gaps }: TomographyFile): CrossSection {
  if (!section.tomogram) return section;
  const { decayHull, percentile95DecayHull } = section.tomogram;
  const addGaps = (hull: Polygon): Polygon | null => polygonHull([...hull, ...gaps.flat()]);
  return updateReferenceChoice(
    updateTomogram(section, {
      decayHull: addGaps(decayHull ?? []),
      percentile95DecayHull: percentile95DecayHull && addGaps(percentile95DecayHull),
      hasReadingGap: false,
      isReferenceChoicePending: false,
    }),
  );
}

/** Keeps `hasReadingGap`, so that the result states the assumption. */
export function countGapsAsSound(section: CrossSection): CrossSection {
  return updateTomogram(section, { isReferenceChoicePending: false });
}
