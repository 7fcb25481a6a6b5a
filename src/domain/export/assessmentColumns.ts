import type { CsvColumn } from '@/domain/csv/formatCsv';
import { formatCalendarDate } from '@/domain/dates';
import { describeDefects } from '@/domain/health';
import { findGoverningSection } from '@/domain/history/historySeries';
import { FIELD_NAMES, MEASURANDS, type FieldName } from '@/domain/measurements/fields';
import { getSelectedMeasurement } from '@/domain/measurements/selectors';
import type { Assessment } from '@/domain/records';
import { describeWarning } from '@/domain/statics/describeWarning';
import { getTreeStatus } from '@/domain/treeStatus';
import type { UnitFormatter } from '@/domain/units';

import { createPercentColumn, createQuantityColumnFactory } from './numberColumns';

export interface AssessmentRow extends Assessment {
  tag: string;
  /** The result's image in the same archive. */
  imagePath: string | null;
}

type Column = CsvColumn<AssessmentRow>;

const FIELD_HEADERS: Record<FieldName, string> = {
  heightM: 'height',
  crownBaseM: 'crown_base',
  crownWidthXM: 'crown_width_x',
  crownWidthYM: 'crown_width_y',
  dbhCm: 'dbh',
};

function createResultColumns(units: UnitFormatter): Column[] {
  const createColumn = createQuantityColumnFactory<AssessmentRow>(units);
  return [
    { header: 'status', getValue: (row) => row.result && getTreeStatus(row.safetyFactor) },
    { header: 'priority', getValue: (row) => row.health.priority },
    { header: 'safety_factor', getValue: (row) => row.safetyFactor },
    {
      header: 'safety_factor_min',
      getValue: (row) => row.result?.uncertainty.minSafetyFactor ?? null,
    },
    {
      header: 'safety_factor_max',
      getValue: (row) => row.result?.uncertainty.maxSafetyFactor ?? null,
    },
    createColumn('governing_height', 'length', (row) => findGoverningSection(row)?.heightM),
    createColumn('critical_wind', 'windSpeed', (row) => row.result?.criticalWindSpeed),
    createColumn('wind_load', 'force', (row) => row.result?.windLoadN),
    createColumn('moment', 'moment', (row) => row.result?.bendingMomentNm),
    {
      header: 'warnings',
      getValue: (row) =>
        row.result?.warnings.map((warning) => describeWarning(warning, units)).join(' ') ?? null,
    },
  ];
}

function createInputColumns(units: UnitFormatter): Column[] {
  const createColumn = createQuantityColumnFactory<AssessmentRow>(units);
  return [
    ...FIELD_NAMES.flatMap((field): Column[] => [
      createColumn(FIELD_HEADERS[field], MEASURANDS[field].quantity, (row) => row[field]),
      {
        header: `${FIELD_HEADERS[field]}_source`,
        getValue: (row) => getSelectedMeasurement(row, field)?.source ?? null,
      },
    ]),
    createColumn('design_wind', 'windSpeed', (row) => row.windSpeed),
    { header: 'exposure', getValue: (row) => row.exposure },
    { header: 'drag_coefficient', getValue: (row) => row.dragCoeff },
    createColumn('wood_strength', 'strength', (row) => row.woodStrengthMPa),
    { header: 'wood_strength_basis', getValue: (row) => row.woodStrengthBasis },
  ];
}

const HEALTH_COLUMNS: Column[] = [
  { header: 'vitality', getValue: (row) => row.health.vitality },
  { header: 'defects', getValue: (row) => describeDefects(row.health.defects) },
  { header: 'notes', getValue: (row) => row.health.notes },
  { header: 'recommended_work', getValue: (row) => row.health.recommendedWork },
  createPercentColumn('crown_reduction', (row) => row.crownReduction?.fraction),
  {
    header: 'safety_factor_after_reduction',
    getValue: (row) => row.crownReduction?.safetyFactor ?? null,
  },
  { header: 'next_inspection_on', getValue: (row) => row.health.nextInspectionOn },
];

/** Returns the columns of assessments.csv. */
export function createAssessmentColumns(units: UnitFormatter): Column[] {
  return [
    { header: 'tag', getValue: (row) => row.tag },
    { header: 'assessment', getValue: (row) => row.sequence },
    { header: 'state', getValue: (row) => row.state },
    {
      header: 'finalised_on',
      getValue: (row) => row.finalisedAt && formatCalendarDate(new Date(row.finalisedAt)),
    },
    { header: 'assessor', getValue: (row) => row.assessorName },
    ...createResultColumns(units),
    ...createInputColumns(units),
    ...HEALTH_COLUMNS,
    { header: 'method_version', getValue: (row) => row.result?.methodVersion ?? null },
    { header: 'image', getValue: (row) => row.imagePath },
    { header: 'tree_id', getValue: (row) => row.treeId },
    { header: 'assessment_id', getValue: (row) => row.id },
  ];
}
