import { formatDate } from '@/domain/dates';
import { describeDefects, PRIORITY_LABELS, VITALITY_LABELS } from '@/domain/health';
import { summariseReduction } from '@/domain/statics/describeReduction';
import { splitIntoChunks } from '@/services/chunks';

import { html, type Html, type HtmlContent } from './html';
import type { ReportData, ReportPhoto } from './reportData';
import { renderChapter, renderNote } from './reportParts';

const PHOTOS_PER_ROW = 3;

/** Only what the assessor saved counts as a recommendation, not the app's advice. */
export function renderRecommendation({ assessment, units }: ReportData): Html {
  const { priority, recommendedWork, nextInspectionOn } = assessment.health;
  const reduction = assessment.crownReduction && summariseReduction(assessment, units);
  return renderChapter('Recommendation', [
    renderNote('Priority', PRIORITY_LABELS[priority]),
    renderNote('Pruning', reduction && `${reduction.title}: ${reduction.subtitle}.`),
    renderNote('Work', recommendedWork || (reduction ? null : 'None recorded')),
    renderNote('Next inspection', nextInspectionOn && formatDate(nextInspectionOn)),
  ]);
}

export function renderCondition({ tree, assessment }: ReportData): Html {
  const { vitality, defects, notes, carriedOverFrom } = assessment.health;
  return renderChapter('Condition and defects', [
    renderNote('Vitality', vitality ? VITALITY_LABELS[vitality] : 'Not recorded'),
    renderNote('Defects', describeDefects(defects) || 'None recorded'),
    renderNote(
      'Carried over',
      carriedOverFrom && `Vitality, defects and priority are from ${formatDate(carriedOverFrom)}.`,
    ),
    renderNote('Notes', notes),
    renderNote('About the tree', tree.notes),
  ]);
}

function renderPhoto({ dataUri, caption, takenAt }: ReportPhoto): Html {
  return html`<figure>
    <div class="photo muted">
      ${dataUri ? html`<img src="${dataUri}" alt="" />` : 'Photo not available'}
    </div>
    <figcaption>${caption}<small>${formatDate(takenAt)}</small></figcaption>
  </figure>`;
}

export function renderPhotos({ photos }: ReportData): HtmlContent {
  const rows = splitIntoChunks(photos, PHOTOS_PER_ROW).map(
    (rowPhotos) =>
      html`<div class="unbroken"><div class="photos">${rowPhotos.map(renderPhoto)}</div></div>`,
  );
  return rows.length > 0 && renderChapter('Photos', rows);
}
