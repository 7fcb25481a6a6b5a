import { getAssessmentDate } from '@/domain/assessment/assessmentHistory';
import { formatWindSpeed } from '@/domain/assessment/describeInputs';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatDate, formatMonth } from '@/domain/dates';
import { buildHistorySeries, readMetric, type HistoryMetric } from '@/domain/history/historySeries';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { UnitFormatter } from '@/domain/units';

import { html, type Html, type HtmlContent } from './html';
import { renderHistoryChart } from './reportCharts';
import type { ReportData } from './reportData';
import { renderChapter, renderStatus } from './reportParts';

const HEADERS = ['No.', 'Date', 'Height', 'DBH', 'Decay', 'Design wind', 'Factor', 'Status'];
const MEASURED_METRICS: HistoryMetric[] = ['height', 'dbh', 'decay'];

function renderReading(
  assessment: AssessmentWithResult,
  metric: HistoryMetric,
  units: UnitFormatter,
): HtmlContent {
  const reading = readMetric(assessment, metric, units);
  if (!reading) return 'Not measured';
  const { text, carriedOverFrom } = reading;
  return [text, carriedOverFrom && html`<small>from ${formatMonth(carriedOverFrom)}</small>`];
}

function renderRow(assessment: AssessmentWithResult, units: UnitFormatter): Html {
  const { sequence, state, windSpeed, safetyFactor, health } = assessment;
  const cells = [
    state === 'final' ? sequence : `${sequence} (draft)`,
    formatDate(getAssessmentDate(assessment)),
    ...MEASURED_METRICS.map((metric) => renderReading(assessment, metric, units)),
    formatWindSpeed(windSpeed, units),
    html`<b>${formatSafetyFactor(safetyFactor)}</b>`,
    renderStatus(safetyFactor, health.priority),
  ];
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

/** Shows the reported assessment after the final ones that precede it. */
export function renderHistory({ assessment, finals, units }: ReportData): Html {
  const earlierFinals = finals.filter(
    ({ id, sequence }) => id !== assessment.id && sequence <= assessment.sequence,
  );
  if (earlierFinals.length === 0) {
    return renderChapter('History', [html`<p>This tree has no earlier assessment.</p>`]);
  }
  const history = [...earlierFinals, assessment];
  return renderChapter('History', [
    [
      renderHistoryChart(buildHistorySeries(history, 'safetyFactor', units)),
      html`<table>
        <thead>
          <tr>
            ${HEADERS.map((header) => html`<th>${header}</th>`)}
          </tr>
        </thead>
        ${history.map((entry) => renderRow(entry, units))}
      </table>`,
    ],
  ]);
}
