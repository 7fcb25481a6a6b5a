import type { CrossSection, Tomogram } from '@/domain/records';
import { analyseSection } from '@/domain/statics/analyseSection';
import type { Limits } from '@/domain/statics/inputLimits';
import { findInitialPlacement, findSizeMismatch } from '@/domain/tomography/placement';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import {
  getDefaultReference,
  getPercentile95Reference,
  isMostlyDecayed,
  SLOW_THROUGHOUT_VELOCITY_MS,
} from '@/domain/tomography/referenceVelocity';
import { TomographyError } from '@/domain/tomography/tomographyError';

import {
  removeTomogram,
  setTomogramReference,
  simplifyHull,
  updateTomogram,
} from './tomogramEdits';

/** Tomogram diameter over outline diameter. Beyond this it is another trunk or another unit. */
const IMPORTABLE_SIZE_RATIO: Limits = { min: 0.2, max: 1.6 };

/** The user chooses the reference when the 95th percentile takes this much more strength. */
const MAX_UNCONFIRMED_STRENGTH_DIFFERENCE = 0.1;

const MAX_FILE_NAME_LENGTH = 200;

export interface TomogramSource {
  fileName: string;
  fileKey: string;
  measuredAt: string;
}

function createTomogram(section: CrossSection, file: TomographyFile, fileName: string): Tomogram {
  const extent = simplifyHull(file.extent);
  return {
    ...findInitialPlacement(extent, section.outline),
    ...getDefaultReference(file.statistics),
    fileName: fileName.slice(0, MAX_FILE_NAME_LENGTH),
    pointCount: file.points.length,
    extent,
    decayHull: null,
    decayPolygonCount: 0,
    isReferenceChoicePending: false,
    isSlowThroughout: file.statistics.percentile95Ms < SLOW_THROUGHOUT_VELOCITY_MS,
  };
}

function isDecayGradual(sectionByMedian: CrossSection, file: TomographyFile): boolean {
  if (isMostlyDecayed(file.statistics)) return false;
  const reference = getPercentile95Reference(file.statistics);
  const sectionByPercentile95 = setTomogramReference(sectionByMedian, file, reference);
  return (
    analyseSection(sectionByPercentile95).sectionModulusM3 <
    analyseSection(sectionByMedian).sectionModulusM3 * (1 - MAX_UNCONFIRMED_STRENGTH_DIFFERENCE)
  );
}

/**
 * Gives `section`, whose outline must be valid, the decay of `file` in place of any earlier file's.
 * Drawn decay stays. Throws `TomographyError` when the file's size cannot be the outline's.
 */
export function applyTomogram(
  section: CrossSection,
  file: TomographyFile,
  { fileName, fileKey, measuredAt }: TomogramSource,
): CrossSection {
  const clearedSection = removeTomogram(section);
  const placedSection = {
    ...clearedSection,
    tomographyFileKey: fileKey,
    tomogram: createTomogram(section, file, fileName),
    decayMeasuredAt: clearedSection.isDecayCarriedOver ? section.decayMeasuredAt : measuredAt,
  };
  const sizeMismatch = findSizeMismatch(placedSection, IMPORTABLE_SIZE_RATIO);
  if (sizeMismatch) throw new TomographyError({ code: 'sizeMismatch', ...sizeMismatch });

  const decayedSection = setTomogramReference(
    placedSection,
    file,
    getDefaultReference(file.statistics),
  );
  return isDecayGradual(decayedSection, file)
    ? updateTomogram(decayedSection, { isReferenceChoicePending: true })
    : decayedSection;
}
