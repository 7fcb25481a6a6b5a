import { sort } from 'd3-array';

import { isAssumedSolid } from '@/domain/assessment/describeInputs';
import type { CsvColumn } from '@/domain/csv/formatCsv';
import type { CrossSection, SectionResult } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

import type { AssessmentRow } from './assessmentColumns';
import { createPercentColumn, createQuantityColumnFactory } from './numberColumns';

interface SectionRow {
  assessment: AssessmentRow;
  section: CrossSection;
  /** Undefined until the assessment is computed. */
  result: SectionResult | undefined;
}

/** Returns a row for each section, the lowest first. */
export function listSectionRows(assessment: AssessmentRow): SectionRow[] {
  return sort(assessment.crossSections, (section) => section.heightM).map((section) => ({
    assessment,
    section,
    result: assessment.result?.sections.find(({ id }) => id === section.id),
  }));
}

function getDecaySource(section: CrossSection): string {
  if (isAssumedSolid(section)) return 'assumed_solid';
  return section.tomogram ? 'tomogram' : 'drawn';
}

function formatGoverning({ assessment, section, result }: SectionRow): string | null {
  if (!result) return null;
  return section.id === assessment.governingSectionId ? 'yes' : 'no';
}

/** Returns the columns of cross-sections.csv. */
export function createSectionColumns(units: UnitFormatter): CsvColumn<SectionRow>[] {
  const createColumn = createQuantityColumnFactory<SectionRow>(units);
  return [
    { header: 'tag', getValue: (row) => row.assessment.tag },
    { header: 'assessment', getValue: (row) => row.assessment.sequence },
    { header: 'state', getValue: (row) => row.assessment.state },
    createColumn('height', 'length', (row) => row.section.heightM),
    { header: 'is_governing', getValue: formatGoverning },
    { header: 'safety_factor', getValue: (row) => row.result?.safetyFactor ?? null },
    { header: 'safety_factor_if_solid', getValue: (row) => row.result?.solidSafetyFactor ?? null },
    createColumn('outline_area', 'sectionArea', (row) => row.result?.outlineAreaM2),
    createColumn('sound_area', 'sectionArea', (row) => row.result?.areaM2),
    createColumn('section_modulus', 'sectionModulus', (row) => row.result?.sectionModulusM3),
    createColumn('moment', 'moment', (row) => row.result?.bendingMomentNm),
    createPercentColumn('decay', (row) =>
      isAssumedSolid(row.section) ? null : row.result?.decayFraction,
    ),
    createPercentColumn('strength_loss', (row) =>
      isAssumedSolid(row.section) ? null : row.result?.strengthLossFraction,
    ),
    createColumn('thinnest_wall', 'diameter', (row) => row.result?.thinnestWallCm),
    createColumn('bark_deducted', 'diameter', (row) => row.section.barkThicknessCm),
    { header: 'outline_source', getValue: (row) => row.section.outlineSource },
    { header: 'decay_source', getValue: (row) => getDecaySource(row.section) },
    { header: 'tree_id', getValue: (row) => row.assessment.treeId },
    { header: 'assessment_id', getValue: (row) => row.assessment.id },
  ];
}
