import { scaleLinear } from 'd3-scale';

import { getPlotArea } from '@/components/charts/plotArea';
import { layOutHistoryChart } from '@/components/history/historyChartLayout';
import { tones } from '@/constants/theme';
import type { HistoryPoint } from '@/domain/history/historySeries';
import { formatNumber } from '@/domain/numbers';
import {
  getTreeStatus,
  MIN_MONITOR_SAFETY_FACTOR,
  MIN_STABLE_SAFETY_FACTOR,
  TREE_STATUS_LABELS,
} from '@/domain/treeStatus';

import { html, type Html } from './html';

const STATUS_RANGES = [
  { status: 'critical', min: 0, max: MIN_MONITOR_SAFETY_FACTOR },
  { status: 'monitor', min: MIN_MONITOR_SAFETY_FACTOR, max: MIN_STABLE_SAFETY_FACTOR },
  { status: 'stable', min: MIN_STABLE_SAFETY_FACTOR, max: Infinity },
] as const;

const SCALE_WIDTH = 300;
const SCALE_MAX_SAFETY_FACTOR = 3;
const HISTORY_CHART_SIZE = { width: 680, height: 150 };

/** Draws the factor on a bar of the three statuses. A factor above 3 is at the bar's end. */
export function renderSafetyScale(safetyFactor: number): Html {
  const scaleX = scaleLinear([0, SCALE_MAX_SAFETY_FACTOR], [10, SCALE_WIDTH - 10]).clamp(true);
  const bands = STATUS_RANGES.map(({ status, min, max }) => {
    const [left, right] = [scaleX(min), scaleX(max)];
    return html`<rect
        x="${left + 1}"
        y="22"
        width="${right - left - 2}"
        height="10"
        rx="5"
        fill="${tones[status].fill}"
      />
      <text x="${left}" y="8">${formatNumber(min, 1)}</text>
      <text x="${(left + right) / 2}" y="46">${TREE_STATUS_LABELS[status]}</text>`;
  });
  return html`<svg viewBox="0 0 ${SCALE_WIDTH} 54" text-anchor="middle">
    ${bands}
    <circle class="pointer" cx="${scaleX(safetyFactor)}" cy="27" r="7.5" />
  </svg>`;
}

export function renderHistoryChart(series: HistoryPoint[]): Html {
  const { width, height } = HISTORY_CHART_SIZE;
  const area = getPlotArea(HISTORY_CHART_SIZE);
  const layout = layOutHistoryChart(series, 'safetyFactor', area);
  const scaleY = scaleLinear([area.bottom, area.top].map(layout.scaleY.invert), [
    area.bottom,
    area.top,
  ]).clamp(true);
  const bands = STATUS_RANGES.map(
    ({ status, min, max }) =>
      html`<path
        d="M${area.left} ${scaleY(min)}H${area.right}V${scaleY(max)}H${area.left}Z"
        fill="${tones[status].tint}"
      />`,
  );
  const xLabels = layout.xTicks.map(
    ({ position, label }) => html`<text x="${position}" y="${area.bottom + 12}">${label}</text>`,
  );
  const yLabels = layout.yTicks.map(
    ({ position, label }) => html`<text x="${area.left / 2}" y="${position}">${label}</text>`,
  );
  const markers = layout.points.map(
    ({ x, y, value }) =>
      html`<circle
        class="marker"
        cx="${x}"
        cy="${y}"
        r="5.5"
        fill="${tones[getTreeStatus(value)].fill}"
      />`,
  );
  const values = layout.labels.map(
    ({ point, x, y }) => html`<text class="value" x="${x}" y="${y}">${point.text}</text>`,
  );
  return html`<svg viewBox="0 0 ${width} ${height}" text-anchor="middle">
    ${[bands, xLabels, yLabels]}
    <polyline class="trend" points="${layout.points.map(({ x, y }) => `${x},${y}`).join(' ')}" />
    ${[markers, values]}
  </svg>`;
}
