import { getAssessmentDate } from '@/domain/assessment/assessmentHistory';
import { getComputedSection } from '@/domain/assessment/computedSections';
import { formatCriticalWind, formatWindSpeed } from '@/domain/assessment/describeInputs';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { formatDate } from '@/domain/dates';
import { describeStrengthChange } from '@/domain/history/describeStrengthChange';
import { formatPosition } from '@/domain/inventory/coordinates';
import { formatTreeTitle } from '@/domain/inventory/describeTree';
import { describeWarning } from '@/domain/statics/describeWarning';
import { HURRICANE_WIND_SPEED } from '@/domain/statics/safetyFactor';
import { SCOPE_STATEMENT } from '@/domain/statics/scopeStatement';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';
import { joinUnitsToNumbers } from '@/domain/units';

import { html, type Html, type HtmlContent } from './html';
import type { ReportData } from './reportData';
import { renderSafetyScale } from './reportCharts';
import { renderChapter, renderStats, renderStatus } from './reportParts';

export function renderHeader({ tree, assessment, scientificName, assessorName }: ReportData): Html {
  const isFinal = assessment.state === 'final';
  return html`<header>
    <p class="overline">
      <span>Tree stability report · Assessment ${assessment.sequence}</span><span>Windfirm</span>
    </p>
    <h1>${formatTreeTitle(tree)}</h1>
    ${scientificName !== tree.speciesName && html`<i>${scientificName}</i>`}
    ${renderStats([
      { label: 'Site', value: tree.siteName || 'Not recorded' },
      { label: 'Position (WGS 84)', value: formatPosition(tree) },
      { label: isFinal ? 'Assessor' : 'Prepared by', value: assessorName },
      {
        label: isFinal ? 'Finalised' : 'Last edited',
        value: formatDate(getAssessmentDate(assessment)),
      },
    ])}
  </header>`;
}

/** Warns if the assessment is not the tree's current, final result. */
export function renderStateNotice({ assessment, finals }: ReportData): HtmlContent {
  if (assessment.state !== 'final') {
    return html`<p class="notice critical">
      <b>Draft.</b> This assessment is not final, and its result may change.
    </p>`;
  }
  const latest = finals.at(-1);
  if (!latest || latest.sequence <= assessment.sequence) return null;
  const successor = `assessment ${latest.sequence} of ${formatDate(getAssessmentDate(latest))}`;
  return html`<p class="notice monitor"><b>Superseded</b> by ${successor}.</p>`;
}

export function renderStrengthNotice({
  assessment,
  defaultStrengthMPa,
  units,
}: ReportData): HtmlContent {
  const description = describeStrengthChange(assessment, defaultStrengthMPa, units);
  if (!description) return null;
  return html`<p class="notice critical">
    <b>Wood strength is out of date.</b> ${joinUnitsToNumbers(description)}
  </p>`;
}

export function renderResult({ assessment, units }: ReportData): Html {
  const { safetyFactor, result, health, windSpeed } = assessment;
  const { minSafetyFactor, maxSafetyFactor } = result.uncertainty;
  const weakestHeight = formatSectionHeight(getComputedSection(assessment).section.heightM, units);
  const warnings = result.warnings.map(
    (warning) => html`<li>${joinUnitsToNumbers(describeWarning(warning, units))}</li>`,
  );
  return renderChapter('Result', [
    html`<div class="card result ${getTreeStatus(safetyFactor)}-edge">
      <div class="verdict">
        <div>
          <small>Safety factor at ${formatWindSpeed(windSpeed, units)}</small>
          <p class="factor">
            <b>${formatSafetyFactor(safetyFactor)}</b>
            ${renderStatus(safetyFactor, health.priority)}
          </p>
          <p>The stem is weakest at ${weakestHeight}.</p>
        </div>
        ${renderSafetyScale(safetyFactor)}
      </div>
      ${renderStats([
        {
          label: 'Critical wind',
          value: formatCriticalWind(result.criticalWindSpeed, units),
        },
        {
          label: 'Factor range',
          value: [minSafetyFactor, maxSafetyFactor].map(formatSafetyFactor).join(' to '),
        },
        {
          label: `Factor at ${formatWindSpeed(HURRICANE_WIND_SPEED, units)}`,
          value: formatSafetyFactor(result.hurricaneSafetyFactor),
        },
        { label: 'Wind load', value: units.formatQuantity('force', result.windLoadN) },
        { label: 'Moment', value: units.formatQuantity('moment', result.bendingMomentNm) },
      ])}
    </div>`,
    warnings.length > 0 &&
      html`<div class="notice monitor">
        <b>Warnings</b>
        <ul>
          ${warnings}
        </ul>
      </div>`,
    html`<p class="notice unassessed"><b>Scope.</b> ${SCOPE_STATEMENT}</p>`,
  ]);
}
