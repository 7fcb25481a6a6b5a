import { polygonCentroid } from 'd3-polygon';

import { createTestComputedAssessment } from '@/domain/assessment/testing/assessments';
import { analyseSection } from '@/domain/statics/analyseSection';
import {
  createHollowField,
  GRADUAL_FIELD,
  omitCavity,
  readTestPoints,
  sampleField,
} from '@/domain/tomography/testing/tomograms';

import { countGapsAsDecay, countGapsAsSound } from './gapChoice';
import { setBarkThickness } from './outlineEdits';
import { findPendingChoice } from './referenceChoice';
import { isDecayChoicePending } from './sectionAttention';
import { createSectionWithTomogram } from './testing/sections';
import { moveTomogram, setTomogramReference } from './tomogramEdits';

const SOUND_POINTS = sampleField(() => 1500);
const NORTH_GAP_FILE = readTestPoints(omitCavity(SOUND_POINTS, 0.05, [0, 0.15]));
const SECTION = createSectionWithTomogram(NORTH_GAP_FILE);

it('requires a choice for a gap in sound wood', () => {
  expect(isDecayChoicePending(SECTION)).toBe(true);
});

it('requires no choice for a gap inside the decay', () => {
  const file = readTestPoints(omitCavity(sampleField(createHollowField(0.15)), 0.05));

  expect(isDecayChoicePending(createSectionWithTomogram(file))).toBe(false);
});

it('still requires the choice after a change of bark', () => {
  const file = readTestPoints(omitCavity(sampleField(createHollowField(0.05)), 0.05, [0, 0.2]));

  expect(findPendingChoice(setBarkThickness(createSectionWithTomogram(file), 1))).toBe('gap');
});

it('requires the reference of gradual decay before the gap', () => {
  const file = readTestPoints(omitCavity(sampleField(GRADUAL_FIELD), 0.03, [0, 0.22]));

  expect(findPendingChoice(createSectionWithTomogram(file))).toBe('reference');
});

describe('countGapsAsSound', () => {
  const soundSection = countGapsAsSound(SECTION);

  it('settles the choice without decay', () => {
    expect(soundSection).toMatchObject({
      decayPolygons: [],
      tomogram: { isReferenceChoicePending: false },
    });
  });

  it('is stated in the warnings of the result', () => {
    const { warnings } = createTestComputedAssessment({ crossSections: [soundSection] });

    expect(warnings).toEqual([expect.stringMatching(/has no readings. It counts as sound wood/)]);
  });
});

describe('countGapsAsDecay', () => {
  const decayedSection = countGapsAsDecay(SECTION, NORTH_GAP_FILE);

  it('settles the choice', () => {
    expect(isDecayChoicePending(decayedSection)).toBe(false);
  });

  it('takes the strength of a cavity that ends within one grid step of the readings', () => {
    const file = readTestPoints(omitCavity(SOUND_POINTS, 0.2));

    const section = countGapsAsDecay(createSectionWithTomogram(file), file);

    const cavityRadiusM = 0.3 * analyseSection(section).strengthLossFraction ** (1 / 4);
    expect(cavityRadiusM).toBeCloseTo(0.205, 2);
  });

  it('gives decay that turns with the tomogram', () => {
    const [decay] = moveTomogram(decayedSection, [0, 0], 90).decayPolygons;

    expect(polygonCentroid(decay)).toEqual([expect.closeTo(0.15), expect.closeTo(0)]);
  });

  it('must be chosen again when another reference replaces the decay', () => {
    const reference = { reference: 'typed', referenceVelocityMs: 1600 } as const;

    const section = setTomogramReference(decayedSection, NORTH_GAP_FILE, reference);

    expect(isDecayChoicePending(section)).toBe(true);
  });
});
