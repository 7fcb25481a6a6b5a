import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { formatDate } from '@/domain/dates';
import { formatNumber, formatPercent } from '@/domain/numbers';
import type { Measurement, SectionsWarning } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

import { MAX_REGULAR_AREA_DEVIATION, MIN_WALL_RATIO } from './findWarnings';
import type { ResultWarning } from './types';

const MEASUREMENT_NOUNS: Record<Measurement['kind'], string> = {
  height: 'height',
  crownBase: 'crown base',
  crownWidth: 'crown width',
  dbh: 'DBH',
  distance: 'distance',
};

const SECTIONS_WARNING_TEMPLATES: Record<SectionsWarning['code'], (heights: string) => string> = {
  noSoundWood: (heights) => `No sound wood is left at ${heights}.`,
  splitWood: (heights) =>
    `Decay splits the wood at ${heights} into separate pieces. The factor assumes that they bend as one, so it may be too high.`,
  thinWall: (heights) =>
    `The sound wall at ${heights} is under ${formatPercent(MIN_WALL_RATIO)} of the radius. It may crack or buckle before it breaks in bending.`,
  irregularTrunk: (heights) =>
    `Irregular trunk: the area at ${heights} differs by more than ${formatPercent(MAX_REGULAR_AREA_DEVIATION)} from the circle at DBH.`,
  slowTomogram: (heights) =>
    `The tomogram at ${heights} is slow throughout, so there may be more decay than it shows.`,
  percentileReference: (heights) =>
    `Decay at ${heights} is widespread, so it is measured against the fastest wood instead of the median.`,
  tomogramSizeMismatch: (heights) =>
    `The tomogram at ${heights} does not match the size of its outline, so decay may be missing.`,
  tomogramOutsideOutline: (heights) =>
    `The tomogram at ${heights} overhangs its outline, so decay may be missing.`,
  tomogramReadingGap: (heights) =>
    `Part of the tomogram at ${heights} has no readings. It counts as sound wood where no decay is shown.`,
  decayAtTomogramEdge: (heights) =>
    `Decay at ${heights} reaches the edge of the tomogram, and the wood beyond counts as sound. If the cavity is open, the factor may be much too high.`,
  circleDiffersFromDbh: (heights) =>
    `The circle at ${heights} differs from the DBH. The factor uses the circle.`,
  decayPositionUnconfirmed: (heights) =>
    `The outline at ${heights} was changed after its decay was recorded. The position of the decay has not been checked.`,
  outlineInferred: (heights) =>
    `The outline at ${heights} is partly inferred, where the scan has gaps.`,
  outlineNeedsReview: (heights) => `The scanned outline at ${heights} has not been checked.`,
};

/** Formats `items` as "a, b and c". */
function formatList(items: string[]): string {
  const lastItem = items[items.length - 1];
  return items.length === 1 ? lastItem : `${items.slice(0, -1).join(', ')} and ${lastItem}`;
}

function formatKinds(kinds: Measurement['kind'][]): string {
  return formatList(kinds.map((kind) => MEASUREMENT_NOUNS[kind]));
}

export function describeWarning(warning: ResultWarning, units: UnitFormatter): string {
  const formatHeights = (heightsM: number[]): string =>
    formatList(heightsM.map((heightM) => formatSectionHeight(heightM, units)));

  switch (warning.code) {
    case 'lean':
      return `The stem leans ${formatNumber(warning.leanDeg)}°. The weight of a leaning tree is not in the factor.`;
    case 'multipleStems':
      return `This is one stem of ${warning.stemCount}. The other stems and their union are not assessed.`;
    case 'fallbackWoodStrength':
      return `No wood strength is known for this species, so a cautious ${units.formatQuantity('strength', warning.woodStrengthMPa)} is used.`;
    case 'sourcesDisagree':
      return `A conflicting reading of the ${formatKinds(warning.kinds)} has not been reviewed, and is not used.`;
    case 'measurementsCarriedOver': {
      const verb = warning.kinds.length === 1 ? 'is' : 'are';
      return `The ${formatKinds(warning.kinds)} ${verb} carried over from ${formatDate(warning.measuredAt)}.`;
    }
    case 'outlineCarriedOver':
      return `The outline at ${formatHeights(warning.sectionHeightsM)} is carried over from ${formatDate(warning.measuredAt)}.`;
    case 'decayCarriedOver':
      return `Decay at ${formatHeights(warning.sectionHeightsM)} is carried over from ${formatDate(warning.measuredAt)}.`;
    default:
      return SECTIONS_WARNING_TEMPLATES[warning.code](formatHeights(warning.sectionHeightsM));
  }
}
