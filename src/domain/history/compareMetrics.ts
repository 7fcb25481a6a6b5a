import { type ComputedSection, getComputedSection } from '@/domain/assessment/computedSections';
import { isAssumedSolid, roundCriticalWind } from '@/domain/assessment/describeInputs';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { PRIORITIES, PRIORITY_LABELS, VITALITIES, VITALITY_LABELS } from '@/domain/health';
import { formatNumber, formatPercent } from '@/domain/numbers';
import { EXPOSURE_FACTORS } from '@/domain/statics/windLoad';
import { formatSafetyFactor, roundSafetyFactor } from '@/domain/treeStatus';
import type { Quantity, UnitFormatter } from '@/domain/units';

import { matchSections } from './matchSections';

/** What a change means for the tree. */
export type Trend = 'better' | 'worse' | 'neutral';

export interface MetricComparison {
  label: string;
  /** Null where the assessment did not record the metric. */
  earlierText: string | null;
  laterText: string | null;
  /** Null when the displayed values are equal, or one is missing. */
  change: { text: string; trend: Trend } | null;
}

interface Metric {
  label: string;
  trendOfIncrease: Trend;
  getValue: (assessment: AssessmentWithResult) => number | null;
  formatValue: (value: number) => string;
  formatChange: (earlierValue: number, laterValue: number) => string;
}

const OPPOSITE_TRENDS: Record<Trend, Trend> = {
  better: 'worse',
  worse: 'better',
  neutral: 'neutral',
};

function formatSigned(value: number, formatMagnitude: (magnitude: number) => string): string {
  return `${value < 0 ? '−' : '+'}${formatMagnitude(Math.abs(value))}`;
}

function formatRelativeChange(earlierValue: number, laterValue: number): string {
  if (earlierValue === 0) return 'Higher';
  const changePercent = 100 * (laterValue / earlierValue - 1);
  return `${formatSigned(changePercent, (percent) => formatNumber(percent, percent < 1 ? 1 : 0))}%`;
}

function createMetric(
  label: string,
  getValue: Metric['getValue'],
  formatValue: Metric['formatValue'],
  overrides: Partial<Metric> = {},
): Metric {
  return {
    label,
    getValue,
    formatValue,
    trendOfIncrease: 'neutral',
    formatChange: (earlierValue, laterValue) =>
      formatSigned(laterValue - earlierValue, formatValue),
    ...overrides,
  };
}

/** The change is the difference of the displayed values, so that the row adds up. */
function createChangeFormatter(
  units: UnitFormatter,
  quantity: Quantity,
  decimalCount: number,
): Metric['formatChange'] {
  const roundToDisplay = (value: number): number =>
    Number(units.convertToDisplay(quantity, value).toFixed(decimalCount));
  return (earlierValue, laterValue) =>
    formatSigned(roundToDisplay(laterValue) - roundToDisplay(earlierValue), (magnitude) =>
      formatNumber(magnitude, decimalCount),
    );
}

function createQuantityMetric(
  units: UnitFormatter,
  name: string,
  quantity: Quantity,
  getValue: Metric['getValue'],
  overrides?: Partial<Metric>,
): Metric {
  const { symbol, decimalCount } = units.getUnit(quantity);
  const formatValue = (value: number): string => units.formatValue(quantity, value);
  const formatChange = createChangeFormatter(units, quantity, decimalCount);
  return createMetric(`${name}, ${symbol}`, getValue, formatValue, { formatChange, ...overrides });
}

const LOAD_OVERRIDES = { trendOfIncrease: 'worse', formatChange: formatRelativeChange } as const;

function listResultMetrics(units: UnitFormatter): Metric[] {
  return [
    createMetric(
      'Safety factor',
      ({ safetyFactor }) => roundSafetyFactor(safetyFactor),
      formatSafetyFactor,
      {
        trendOfIncrease: 'better',
        formatChange: (earlier, later) => formatSigned(later - earlier, formatCoefficient),
      },
    ),
    createQuantityMetric(
      units,
      'Critical wind',
      'windSpeed',
      ({ result }) =>
        units.convertToStored('windSpeed', roundCriticalWind(result.criticalWindSpeed, units)),
      { trendOfIncrease: 'better' },
    ),
    createQuantityMetric(
      units,
      'Wind load',
      'force',
      ({ result }) => result.windLoadN,
      LOAD_OVERRIDES,
    ),
  ];
}

/** `getSection` returns undefined for an assessment without a section at the compared height. */
function listSectionMetrics(
  units: UnitFormatter,
  getSection: (assessment: AssessmentWithResult) => ComputedSection | undefined,
): Metric[] {
  function getDecayFraction(assessment: AssessmentWithResult): number | null {
    const computed = getSection(assessment);
    return computed && !isAssumedSolid(computed.section) ? computed.result.decayFraction : null;
  }

  return [
    createMetric('Decayed area', getDecayFraction, formatPercent, {
      trendOfIncrease: 'worse',
      formatChange: (earlier, later) =>
        `${formatSigned(Math.round(later * 100) - Math.round(earlier * 100), formatNumber)} pts`,
    }),
    createQuantityMetric(
      units,
      'Modulus',
      'sectionModulus',
      (assessment) => getSection(assessment)?.result.sectionModulusM3 ?? null,
      { trendOfIncrease: 'better', formatChange: formatRelativeChange },
    ),
    createQuantityMetric(
      units,
      'Moment',
      'moment',
      (assessment) => getSection(assessment)?.result.bendingMomentNm ?? null,
      LOAD_OVERRIDES,
    ),
  ];
}

function listSizeMetrics(units: UnitFormatter): Metric[] {
  return [
    createQuantityMetric(units, 'Height', 'length', ({ heightM }) => heightM),
    createQuantityMetric(units, 'Crown base', 'length', ({ crownBaseM }) => crownBaseM),
    createQuantityMetric(units, 'Crown width', 'length', ({ result }) => result.crownWidthM),
    createQuantityMetric(units, 'Crown area', 'crownArea', ({ result }) => result.crownAreaM2),
    createQuantityMetric(units, 'DBH', 'diameter', ({ dbhCm }) => dbhCm),
  ];
}

function formatCoefficient(value: number): string {
  return formatNumber(value, 2);
}

function listAssumptionMetrics(units: UnitFormatter): Metric[] {
  return [
    createMetric(
      `Wind speed, ${units.getUnit('windSpeed').symbol}`,
      ({ windSpeed }) => windSpeed,
      (windSpeed) => units.formatValue('windSpeed', windSpeed, 1),
      { formatChange: createChangeFormatter(units, 'windSpeed', 1) },
    ),
    createMetric('Exposure', ({ exposure }) => EXPOSURE_FACTORS[exposure], formatCoefficient),
    createMetric('Drag coefficient', ({ dragCoeff }) => dragCoeff, formatCoefficient),
    createQuantityMetric(units, 'Strength', 'strength', ({ woodStrengthMPa }) => woodStrengthMPa),
  ];
}

const HEALTH_METRICS: Metric[] = [
  createMetric(
    'Vitality',
    ({ health }) => (health.vitality ? VITALITIES.indexOf(health.vitality) : null),
    (index) => VITALITY_LABELS[VITALITIES[index]],
    {
      trendOfIncrease: 'worse',
      formatChange: (earlierIndex, laterIndex) => (laterIndex > earlierIndex ? 'Lower' : 'Higher'),
    },
  ),
  createMetric('Defects', ({ health }) => health.defects.length, formatNumber, {
    trendOfIncrease: 'worse',
  }),
  createMetric(
    'Priority',
    ({ health }) => PRIORITIES.indexOf(health.priority),
    (index) => PRIORITY_LABELS[PRIORITIES[index]],
    {
      trendOfIncrease: 'worse',
      formatChange: (earlierIndex, laterIndex) => (laterIndex > earlierIndex ? 'Higher' : 'Lower'),
    },
  ),
];

function compareMetric(
  { label, trendOfIncrease, getValue, formatValue, formatChange }: Metric,
  earlier: AssessmentWithResult,
  later: AssessmentWithResult,
): MetricComparison {
  const earlierValue = getValue(earlier);
  const laterValue = getValue(later);
  const earlierText = earlierValue === null ? null : formatValue(earlierValue);
  const laterText = laterValue === null ? null : formatValue(laterValue);
  if (earlierValue === null || laterValue === null || earlierText === laterText) {
    return { label, earlierText, laterText, change: null };
  }
  const trend = laterValue > earlierValue ? trendOfIncrease : OPPOSITE_TRENDS[trendOfIncrease];
  const change = { text: formatChange(earlierValue, laterValue), trend };
  return { label, earlierText, laterText, change };
}

export interface MetricGroup {
  title: string;
  comparisons: MetricComparison[];
}

export function compareMetrics(
  earlier: AssessmentWithResult,
  later: AssessmentWithResult,
  units: UnitFormatter,
): MetricGroup[] {
  // One height for both: the weakest section of `earlier` may be another one.
  const laterSection = getComputedSection(later);
  const earlierSection = matchSections(earlier, later).find(
    (pair) => pair.later?.isGoverning,
  )?.earlier;
  const sectionTitle = `Section at ${formatSectionHeight(laterSection.section.heightM, units)}`;
  const metricsByTitle = {
    Result: listResultMetrics(units),
    [sectionTitle]: listSectionMetrics(units, (assessment) =>
      assessment === later ? laterSection : earlierSection,
    ),
    Size: listSizeMetrics(units),
    Health: HEALTH_METRICS,
    Assumptions: listAssumptionMetrics(units),
  };
  return Object.entries(metricsByTitle).map(([title, metrics]) => ({
    title,
    comparisons: metrics.map((metric) => compareMetric(metric, earlier, later)),
  }));
}
