import { html } from './html';
import type { ReportData } from './reportData';
import { renderCondition, renderPhotos, renderRecommendation } from './reportHealth';
import { renderHistory } from './reportHistory';
import { renderCalculation, renderInputs, renderMethod } from './reportMethod';
import { renderSections } from './reportSections';
import { renderStyles } from './reportStyles';
import {
  renderHeader,
  renderResult,
  renderStateNotice,
  renderStrengthNotice,
} from './reportSummary';

const PART_RENDERERS = [
  renderHeader,
  renderStateNotice,
  renderStrengthNotice,
  renderResult,
  renderRecommendation,
  renderCondition,
  renderPhotos,
  renderSections,
  renderHistory,
  renderInputs,
  renderCalculation,
  renderMethod,
];

/** Returns the report of one assessment as an HTML document that loads no other resource. */
export function renderReport(data: ReportData): string {
  const isFinal = data.assessment.state === 'final';
  const title = `${isFinal ? 'Report' : 'Draft report'} · ${data.tree.tag} · Assessment ${data.assessment.sequence}`;
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${renderStyles(title)}
      </head>
      <body class="${isFinal ? 'final' : 'draft'}">
        ${PART_RENDERERS.map((renderPart) => renderPart(data))}
      </body>
    </html>`.markup;
}
