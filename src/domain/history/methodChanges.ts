import { isAssumedSolid } from '@/domain/assessment/describeInputs';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { FIELD_NAMES, MEASURANDS, type FieldName } from '@/domain/measurements/fields';
import { METHOD_LABELS, SOURCE_LABELS } from '@/domain/measurements/labels';
import { getSelectedMeasurement } from '@/domain/measurements/selectors';
import type { Assessment, CrossSection, Measurement, Tomogram } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

import type { SectionPair } from './matchSections';

const OUTLINE_SOURCE_NAMES: Record<CrossSection['outlineSource'], string> = {
  circle: 'a circle',
  ellipse: 'an ellipse',
  drawn: 'a drawing',
  scan: 'a scan',
};

const TOMOGRAM_REFERENCE_NAMES: Record<Tomogram['reference'], string> = {
  median: 'its median',
  percentile95: 'its fastest wood',
  typed: 'a typed velocity',
};

/** The sine and tangent methods of one instrument can give heights that differ by metres. */
function hasDifferentHeightMethod(earlier: Measurement, later: Measurement): boolean {
  return earlier.kind === 'height' && earlier.method !== later.method;
}

/** Returns a phrase that says how the origin of a field's value changed, or null if it did not. */
export function describeSourceChange(
  earlierAssessment: Assessment,
  laterAssessment: Assessment,
  fieldName: FieldName,
): string | null {
  // The wider axis loads the crown, so measuring a second one can widen it without any growth.
  const isMeasuredOnce =
    (earlierAssessment[fieldName] === null) !== (laterAssessment[fieldName] === null);
  if (isMeasuredOnce && MEASURANDS[fieldName].kind === 'crownWidth') {
    return 'only one of the assessments measured it';
  }

  const earlier = getSelectedMeasurement(earlierAssessment, fieldName);
  const later = getSelectedMeasurement(laterAssessment, fieldName);
  if (!earlier || !later) return null;
  if (earlier.source !== later.source) {
    return `the source changed from ${SOURCE_LABELS[earlier.source]} to ${SOURCE_LABELS[later.source]}`;
  }
  return hasDifferentHeightMethod(earlier, later)
    ? `the method changed from ${METHOD_LABELS[earlier.method]} to ${METHOD_LABELS[later.method]}`
    : null;
}

/** Returns one sentence for each measurement whose origin differs between the assessments. */
export function describeSourceChanges(earlier: Assessment, later: Assessment): string[] {
  return FIELD_NAMES.flatMap((fieldName) => {
    const phrase = describeSourceChange(earlier, later, fieldName);
    return phrase ? `${MEASURANDS[fieldName].label}: ${phrase.toLowerCase()}.` : [];
  });
}

function describeDecaySource(section: CrossSection): string {
  const { tomogram } = section;
  if (tomogram) return `a tomogram read against ${TOMOGRAM_REFERENCE_NAMES[tomogram.reference]}`;
  return isAssumedSolid(section) ? 'none (assumed solid)' : 'a drawing';
}

/** Returns one sentence for each difference in how the paired sections were obtained. */
export function describeSectionMethodChanges(pair: SectionPair, units: UnitFormatter): string[] {
  if (!pair.earlier || !pair.later) return [];
  const earlier = pair.earlier.section;
  const later = pair.later.section;
  const height = formatSectionHeight(pair.heightM, units);
  const earlierHeight = formatSectionHeight(earlier.heightM, units);

  const sentences = [];
  if (earlierHeight !== height) {
    sentences.push(`The section at ${height} was measured at ${earlierHeight} before.`);
  }
  if (earlier.outlineSource !== later.outlineSource) {
    const from = OUTLINE_SOURCE_NAMES[earlier.outlineSource];
    const to = OUTLINE_SOURCE_NAMES[later.outlineSource];
    sentences.push(`The outline at ${height} changed from ${from} to ${to}.`);
  }
  if (describeDecaySource(earlier) !== describeDecaySource(later)) {
    const [from, to] = [earlier, later].map(describeDecaySource);
    sentences.push(`The decay data at ${height} changed from ${from} to ${to}.`);
  }
  if (earlier.barkThicknessCm !== later.barkThicknessCm) {
    const from = units.formatQuantity('diameter', earlier.barkThicknessCm, 1);
    const to = units.formatQuantity('diameter', later.barkThicknessCm, 1);
    sentences.push(`The bark deducted at ${height} changed from ${from} to ${to}.`);
  }
  return sentences;
}
