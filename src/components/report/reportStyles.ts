import { A4_PAGE } from '@/adapters/printer/printerAdapter';
import { colors, tones } from '@/constants/theme';
import { TREE_STATUSES } from '@/domain/treeStatus';

import type { Html } from './html';

const FONT_FAMILY = 'Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif';
const LABEL_WIDTH = '24%';

const DRAFT_WATERMARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 680 505">
  <text x="340" y="300" transform="rotate(-24 340 252)" text-anchor="middle" font-family="sans-serif"
    font-size="150" font-weight="800" fill="${tones.critical.fill}" opacity="0.07">DRAFT</text></svg>`;

const STATUS_RULES = TREE_STATUSES.map(
  (status) => `
  .${status} { color: ${tones[status].text}; background: ${tones[status].tint} }
  .card.${status}-edge { border-left: 5px solid ${tones[status].fill} }`,
).join('');

const RULES = `
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { font: 12.5px/1.45 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere }
  body.draft { background: url("data:image/svg+xml,${encodeURIComponent(DRAFT_WATERMARK)}") top / 100% repeat-y }
  .unbroken, .card, .notice, .note, tr { break-inside: avoid }
  h1 { margin-top: 12px; font-size: 28px; font-weight: 800; line-height: 1.2; letter-spacing: -0.5px }
  h2 { padding: 20px 0 6px; font-size: 17px; font-weight: 800; color: ${colors.primary} }
  h3 { display: flex; align-items: center; gap: 8px; font-size: 15px }
  h3 > :first-child { flex: 1 }
  ul { padding-left: 16px }
  small { display: block; font-size: 11px }
  small, th, .muted { color: ${colors.textMuted} }

  header { padding: 20px 24px; border-radius: 18px; color: ${colors.textOnPrimary}; background: ${colors.primary} }
  header small, header i, .overline { color: ${colors.textMutedOnPrimary} }
  header .stats { margin-top: 14px; padding-top: 12px; border-top: 1px solid ${colors.highlightOnDark} }
  .overline { display: flex; justify-content: space-between; font-weight: 600 }
  .overline > :last-child { color: ${colors.accent}; font-weight: 800 }
  .stats { display: flex; gap: 16px }
  .stats > div { flex: auto; min-width: 14% }

  .card { margin-top: 8px; padding: 14px 18px; border: 1px solid ${colors.border}; border-radius: 14px }
  .badge { padding: 2px 9px; border-radius: 7px; font-size: 12px; font-weight: 700; white-space: nowrap }
  .urgent { color: ${colors.textOnPrimary}; background: ${tones.critical.text} }
  .notice { margin-top: 8px; padding: 8px 14px; border-radius: 10px }
  ${STATUS_RULES}
  .result { margin-top: 0 }
  .result .stats { margin-top: 12px; padding-top: 10px; border-top: 1px solid ${colors.border}; font-size: 15px }
  .verdict { display: flex; align-items: center; justify-content: space-between }
  .verdict svg { width: 48% }
  .factor { display: flex; align-items: center; gap: 8px }
  .factor b { font-size: 42px; font-weight: 800; line-height: 1.15; letter-spacing: -1px }

  .note { display: flex; padding: 4px 0; border-top: 1px solid ${colors.border} }
  .note small { flex: 0 0 ${LABEL_WIDTH}; font-size: inherit }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 3.5px 10px 3.5px 0; border-top: 1px solid ${colors.border}; text-align: left; vertical-align: top; font-weight: 400 }
  thead th { padding-top: 12px; border: 0; font-size: 11px }
  .inputs th, .steps th { width: ${LABEL_WIDTH} }
  .inputs .muted { width: 50% }
  .total { padding-right: 0; text-align: right; vertical-align: bottom; font-weight: 700; white-space: nowrap }

  .section { display: flex; align-items: center; gap: 24px }
  .section svg { flex: none; width: 23% }
  .section > div { flex: 1 }
  .section .stats { margin: 6px 0 8px }
  .photos { display: flex; gap: 2%; padding-bottom: 8px }
  figure { width: 32% }
  figcaption { padding-top: 4px }
  .photo { display: flex; align-items: center; justify-content: center; height: 210px; overflow: hidden; border-radius: 10px; background: ${colors.background} }
  .photo img { width: 100%; height: 100%; object-fit: contain }

  svg { display: block; width: 100%; stroke-linejoin: round }
  text { font-size: 11px; fill: ${colors.textMuted}; dominant-baseline: central }
  .value { font-weight: 700; fill: ${colors.text} }
  .wood { fill: ${colors.wood} }
  .bark { fill: none; stroke: ${colors.bark}; stroke-width: 2.2 }
  .inferred { stroke: ${tones.monitor.text}; stroke-dasharray: 4 3 }
  .decay { stroke: ${tones.critical.text}; stroke-width: 1.3 }
  .rule { stroke: ${colors.textMuted} }
  .trend { fill: none; stroke: ${colors.primary}; stroke-width: 2 }
  .marker { stroke: ${colors.surface}; stroke-width: 2 }
  .pointer { fill: ${colors.surface}; stroke: ${colors.primary}; stroke-width: 3.5 }`;

/** Escapes every character, so that `text` cannot end the string or the style element. */
function formatCssString(text: string): string {
  const escapes = [...text].map((character) => `\\${character.codePointAt(0)?.toString(16)}`);
  return `"${escapes.join('')}"`;
}

/** Chromium prints `footerText` and the page number on each page. WebKit has no margin boxes. */
export function renderStyles(footerText: string): Html {
  const footerStyle = `font: 10px ${FONT_FAMILY}; color: ${colors.textMuted}`;
  const pageRule = `@page {
    size: A4;
    margin: ${A4_PAGE.marginPt}pt;
    @bottom-left { content: ${formatCssString(footerText)}; ${footerStyle} }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
  }`;
  return { markup: `<style>${RULES}${pageRule}</style>` };
}
