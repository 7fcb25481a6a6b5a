import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { FIELD_NAMES, MEASURANDS, type FieldName } from '@/domain/measurements/fields';
import { SOURCE_LABELS } from '@/domain/measurements/labels';
import { getSelectedMeasurement } from '@/domain/measurements/selectors';
import type { Assessment, CrossSection, MeasurementSource } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

import type { SectionPair } from './matchSections';

const OUTLINE_SOURCE_NAMES: Record<CrossSection['outlineSource'], string> = {
  circle: 'a circle',
  ellipse: 'an ellipse',
  drawn: 'a drawing',
  scan: 'a scan',
};

interface SourceChange {
  earlierSource: MeasurementSource;
  laterSource: MeasurementSource;
}

export function findSourceChange(
  earlier: Assessment,
  later: Assessment,
  fieldName: FieldName,
): SourceChange | null {
  const earlierSource = getSelectedMeasurement(earlier, fieldName)?.source;
  const laterSource = getSelectedMeasurement(later, fieldName)?.source;
  if (!earlierSource || !laterSource || earlierSource === laterSource) return null;
  return { earlierSource, laterSource };
}

/** Returns one sentence for each measurement whose source differs between the assessments. */
export function describeSourceChanges(earlier: Assessment, later: Assessment): string[] {
  return FIELD_NAMES.flatMap((fieldName) => {
    const change = findSourceChange(earlier, later, fieldName);
    if (!change) return [];
    const from = SOURCE_LABELS[change.earlierSource].toLowerCase();
    const to = SOURCE_LABELS[change.laterSource].toLowerCase();
    return `${MEASURANDS[fieldName].label}: the source changed from ${from} to ${to}.`;
  });
}

/** Returns one sentence for each difference in how the paired sections were obtained. */
export function describeSectionMethodChanges(pair: SectionPair, units: UnitFormatter): string[] {
  if (!pair.earlier || !pair.later) return [];
  const earlier = pair.earlier.section;
  const later = pair.later.section;
  const height = formatSectionHeight(pair.heightM, units);

  const sentences = [];
  if (earlier.outlineSource !== later.outlineSource) {
    const from = OUTLINE_SOURCE_NAMES[earlier.outlineSource];
    const to = OUTLINE_SOURCE_NAMES[later.outlineSource];
    sentences.push(`The outline at ${height} changed from ${from} to ${to}.`);
  }
  if (earlier.barkThicknessCm !== later.barkThicknessCm) {
    const from = units.formatQuantity('diameter', earlier.barkThicknessCm, 1);
    const to = units.formatQuantity('diameter', later.barkThicknessCm, 1);
    sentences.push(`The bark deducted at ${height} changed from ${from} to ${to}.`);
  }
  return sentences;
}
