import { tickStep } from 'd3-array';

import { createEdgesPath, createPolygonPath } from '@/components/crossSection/layers/svgPaths';
import { computeSharedSpanM } from '@/components/crossSection/SectionDrawing';
import { formatThinnestWall } from '@/components/result/DecayStatCard';
import { tones } from '@/constants/theme';
import {
  formatSectionTitle,
  listComputedSections,
  summariseDecay,
  type ComputedSection,
} from '@/domain/assessment/computedSections';
import { describeSectionInputs } from '@/domain/assessment/describeInputs';
import { fitViewport } from '@/domain/crossSection/viewport';
import { computeBounds } from '@/domain/geometry/polygon';
import { formatPercent } from '@/domain/numbers';
import type { CrossSection } from '@/domain/records';
import { formatSafetyFactor } from '@/domain/treeStatus';
import { CM_PER_METRE, type UnitFormatter } from '@/domain/units';

import { html, type Html } from './html';
import type { ReportData } from './reportData';
import { renderChapter, renderInputTable, renderStats, renderStatus } from './reportParts';

const DRAWING_SIZE = 170;
const DRAWING_PADDING = 6;
const LEGEND_Y = DRAWING_SIZE + 10;
const TARGET_BAR_LENGTH = 40;

/** `scale` is in SVG units per metre. */
function renderScaleBar(scale: number, units: UnitFormatter): Html {
  const lengthPerUnit = (scale * units.convertToStored('diameter', 1)) / CM_PER_METRE;
  const displayLength = tickStep(0, TARGET_BAR_LENGTH / lengthPerUnit, 1);
  const length = displayLength * lengthPerUnit;
  return html`<path class="rule" d="M1 ${LEGEND_Y - 3}v6m0 -3h${length}m0 -3v6" />
    <text x="${length + 6}" y="${LEGEND_Y}"
      >${displayLength} ${units.getUnit('diameter').symbol}</text
    >`;
}

function renderDrawing(section: CrossSection, scale: number, units: UnitFormatter): Html {
  const { id, outline, decayPolygons, extraction } = section;
  const size = { width: DRAWING_SIZE, height: DRAWING_SIZE };
  const viewport = { ...fitViewport(computeBounds(outline), size, DRAWING_PADDING), scale };
  const inferredIndices = new Set(extraction?.inferredEdgeIndices);
  const decayPaths = decayPolygons.map((polygon) => createPolygonPath(polygon, viewport));
  return html`<svg viewBox="0 0 ${DRAWING_SIZE} ${LEGEND_Y + 8}">
    <pattern
      id="hatch-${id}"
      width="6"
      height="6"
      patternUnits="userSpaceOnUse"
      patternTransform="rotate(45)"
    >
      <rect width="6" height="6" fill="${tones.critical.tint}" />
      <rect width="1.2" height="6" fill="${tones.critical.fill}" />
    </pattern>
    <path class="wood" d="${createPolygonPath(outline, viewport)}" />
    <path
      class="bark"
      d="${createEdgesPath(outline, viewport, (index) => !inferredIndices.has(index))}"
    />
    <path
      class="bark inferred"
      d="${createEdgesPath(outline, viewport, (index) => inferredIndices.has(index))}"
    />
    ${decayPaths.map((path) => html`<path class="decay" fill="url(#hatch-${id})" d="${path}" />`)}
    ${renderScaleBar(scale, units)}
    <text x="${DRAWING_SIZE}" y="${LEGEND_Y}" text-anchor="end">N ↑</text>
  </svg>`;
}

function renderSection(
  computedSection: ComputedSection,
  scale: number,
  units: UnitFormatter,
): Html {
  const { section, result } = computedSection;
  const stats = [
    { label: 'Sound wood', value: units.formatQuantity('sectionArea', result.areaM2) },
    {
      label: 'Section modulus',
      value: units.formatQuantity('sectionModulus', result.sectionModulusM3),
    },
  ];
  if (result.thinnestWallCm !== null) {
    stats.push(
      { label: 'Strength lost', value: formatPercent(result.strengthLossFraction) },
      { label: 'Thinnest wall', value: formatThinnestWall(result, units) },
    );
  }
  return html`<div class="card">
    <div class="section">
      ${renderDrawing(section, scale, units)}
      <div>
        <h3>
          <span
            >${formatSectionTitle(computedSection, units)} ·
            ${summariseDecay(computedSection)}</span
          >
          ${formatSafetyFactor(result.safetyFactor)} ${renderStatus(result.safetyFactor)}
        </h3>
        ${renderStats(stats)} ${renderInputTable(describeSectionInputs(section, units))}
      </div>
    </div>
  </div>`;
}

export function renderSections({ assessment, units }: ReportData): Html {
  const scale = (DRAWING_SIZE - 2 * DRAWING_PADDING) / computeSharedSpanM(assessment.crossSections);
  const [firstCard, ...otherCards] = listComputedSections(assessment).map((computedSection) =>
    renderSection(computedSection, scale, units),
  );
  const legend = html`<small
    >Drawn at one scale. Decay is hatched red. A dashed edge is inferred where a scan has a
    gap.</small
  >`;
  return renderChapter('Cross-sections', [[legend, firstCard], otherCards]);
}
