import type { CrossSection, Tomogram } from '@/domain/records';
import type { Limits } from '@/domain/statics/inputLimits';
import { findInitialPlacement, findSizeMismatch } from '@/domain/tomography/placement';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import {
  getDefaultReference,
  SLOW_THROUGHOUT_VELOCITY_MS,
} from '@/domain/tomography/referenceVelocity';
import { TomographyError } from '@/domain/tomography/tomographyError';

import { updateReferenceChoice } from './referenceChoice';
import {
  findDecayHull,
  findFileDecay,
  removeTomogram,
  simplifyHull,
  updateTomogram,
} from './tomogramEdits';

/** Tomogram diameter over outline diameter. Beyond this it is another trunk or another unit. */
const IMPORTABLE_SIZE_RATIO: Limits = { min: 0.2, max: 1.6 };

const MAX_FILE_NAME_LENGTH = 200;

interface TomogramSource {
  fileName: string;
  fileKey: string;
  measuredAt: string;
}

function createTomogram(section: CrossSection, file: TomographyFile, fileName: string): Tomogram {
  const extent = simplifyHull(file.extent);
  const { reference, referenceVelocityMs } = getDefaultReference(file.statistics);
  const { percentile95Ms } = file.statistics;
  return {
    ...findInitialPlacement(extent, section.outline),
    ...findFileDecay(file, referenceVelocityMs),
    reference,
    referenceVelocityMs,
    fileName: fileName.slice(0, MAX_FILE_NAME_LENGTH),
    pointCount: file.points.length,
    extent,
    percentile95DecayHull: reference === 'median' ? findDecayHull(file, percentile95Ms) : null,
    decayPolygonCount: 0,
    isSlowThroughout: percentile95Ms < SLOW_THROUGHOUT_VELOCITY_MS,
  };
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

  return updateReferenceChoice(updateTomogram(placedSection));
}
