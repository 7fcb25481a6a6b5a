import {
  createTestComputedAssessment,
  createTestFinalAssessment,
} from '@/domain/assessment/testing/assessments';
import { SCOPE_STATEMENT } from '@/domain/statics/scopeStatement';
import { UNIT_FORMATTERS } from '@/domain/units';
import {
  createTestCircle,
  createTestCrossSection,
  createTestTree,
  TEST_TIMESTAMP,
} from '@/testing/records';

import { renderReport } from './renderReport';
import type { ReportData } from './reportData';

const FIRST = createTestFinalAssessment({ safetyFactor: 1.84 });
const SECOND = createTestFinalAssessment({
  sequence: 2,
  safetyFactor: 1.497,
  finalisedAt: '2026-11-20T12:00:00.000Z',
  crossSections: [createTestCrossSection({ decayPolygons: [createTestCircle(0.25)] })],
});

function renderMarkup(overrides: Partial<ReportData> = {}) {
  return renderReport({
    tree: createTestTree(),
    assessment: SECOND,
    scientificName: 'Tilia cordata',
    assessorName: 'Robin Ash',
    finals: [FIRST, SECOND],
    defaultStrengthMPa: 20,
    photos: [],
    units: UNIT_FORMATTERS.metric,
    ...overrides,
  });
}

function renderText(overrides: Partial<ReportData> = {}) {
  return renderMarkup(overrides)
    .replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

it.each([
  ['the tree', 'T-001 · Small-leaved lime Tilia cordata'],
  ['the site', 'Site Abbey Park'],
  ['the assessor and date', 'Assessor Robin Ash Finalised 20 Nov 2026'],
  ['the factor, rounded down', 'Safety factor at 25 m/s 1.49 Monitor'],
  ['the critical wind, 25 × √1.497 rounded down', 'Critical wind 30 m/s'],
  ['a warning', 'Warnings The sound wall at 1.0 m'],
  ['the earlier result', '1.84 Stable'],
  ['the scope', SCOPE_STATEMENT],
])('states %s', (_description, expectedText) => {
  expect(renderText()).toContain(expectedText);
});

it('draws each decay area', () => {
  expect(renderMarkup().match(/class="decay"/g)).toHaveLength(1);
});

it('shows Urgent beside a Stable status', () => {
  const assessment = { ...FIRST, health: { ...FIRST.health, priority: 'urgent' as const } };

  expect(renderText({ assessment })).toContain('1.84 Stable Urgent');
});

it('marks a computed assessment as a draft', () => {
  expect(renderText({ assessment: createTestComputedAssessment() })).toContain(
    'Draft. This assessment is not final',
  );
});

it('does not mark a final assessment as a draft', () => {
  expect(renderText()).not.toMatch(/draft/i);
});

it('names the assessment that supersedes an earlier one', () => {
  expect(renderText({ assessment: FIRST })).toContain('Superseded by assessment 2 of 20 Nov 2026');
});

it('states that the species now gives another wood strength', () => {
  const assessment = createTestFinalAssessment({ woodStrengthBasis: 'species' });

  // Half of the 6.71 that 40 MPa gives.
  expect(renderText({ assessment })).toContain('now gives 20.0 MPa, which makes the factor 3.35');
});

it('dates a carried-over value in the history table', () => {
  const section = createTestCrossSection({
    decayPolygons: [createTestCircle(0.15)],
    decayMeasuredAt: '2021-05-04T12:00:00.000Z',
    isDecayCarriedOver: true,
  });
  const assessment = createTestFinalAssessment({ sequence: 3, crossSections: [section] });

  expect(renderText({ assessment })).toContain('25% from May 2021');
});

it('has no metric quantity in imperial units', () => {
  expect(renderText({ units: UNIT_FORMATTERS.imperial })).not.toMatch(/\d (m|cm|kN|MPa|kg)\b/);
});

it("escapes every field that holds the user's text", () => {
  const text = '</style></title><script>';
  const markup = renderMarkup({
    tree: createTestTree({ tag: text, speciesName: text, siteName: text, notes: text }),
    assessment: { ...SECOND, health: { ...SECOND.health, notes: text, recommendedWork: text } },
    assessorName: text,
    photos: [{ fileKey: 'photo.jpg', caption: text, takenAt: TEST_TIMESTAMP, dataUri: null }],
  });

  expect(markup).not.toContain('<script>');
  expect(markup).toContain('&#60;script&#62;');
});

it('marks the position of a photo that could not be downloaded', () => {
  const photos = [
    { fileKey: 'photo.jpg', caption: 'Cavity', takenAt: TEST_TIMESTAMP, dataUri: null },
  ];

  expect(renderText({ photos })).toContain('Photo not available Cavity');
});
