import type { Stat } from '@/components/ui/StatCard';
import type { InputDescription } from '@/domain/assessment/describeInputs';
import type { Priority } from '@/domain/records';
import { getTreeStatus, TREE_STATUS_LABELS } from '@/domain/treeStatus';
import { joinUnitsToNumbers } from '@/domain/units';

import { html, type Html, type HtmlContent } from './html';

/** Keeps the heading on one page with the first of `blocks`. WebKit ignores `break-after`. */
export function renderChapter(title: string, blocks: HtmlContent[]): Html {
  const [firstBlock, ...otherBlocks] = blocks.filter(Boolean);
  return html`<div class="unbroken">
      <h2>${title}</h2>
      ${firstBlock}
    </div>
    ${otherBlocks}`;
}

export function renderStatus(safetyFactor: number, priority: Priority = 'none'): Html {
  const status = getTreeStatus(safetyFactor);
  return html`<span class="badge ${status}">${TREE_STATUS_LABELS[status]}</span>
    ${priority === 'urgent' && html`<span class="badge urgent">Urgent</span>`}`;
}

export function renderStats(stats: Stat[]): Html {
  const cells = stats.map(
    ({ label, value }) => html`<div><small>${label}</small><b>${value}</b></div>`,
  );
  return html`<div class="stats">${cells}</div>`;
}

/** Returns a label beside its text, or nothing if `text` is empty. */
export function renderNote(label: string, text: string | null): HtmlContent {
  return (
    text &&
    html`<div class="note">
      <small>${label}</small>
      <p>${joinUnitsToNumbers(text)}</p>
    </div>`
  );
}

export function renderInputTable(inputs: InputDescription[]): Html {
  const rows = inputs.map(
    ({ label, value, note }) =>
      html`<tr>
        <th>${label}</th>
        <td><b>${value}</b></td>
        <td class="muted">${note}</td>
      </tr>`,
  );
  return html`<table class="inputs">
    ${rows}
  </table>`;
}
