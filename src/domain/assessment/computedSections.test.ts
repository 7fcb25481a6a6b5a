import { createSectionWithTomogram } from '@/domain/crossSection/testing/sections';
import type { CrossSection } from '@/domain/records';
import { createTestTomographyFile } from '@/domain/tomography/testing/tomograms';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import { getComputedSection, summariseDecay } from './computedSections';
import { createTestComputedAssessment } from './testing/assessments';

const soundSection = createSectionWithTomogram(createTestTomographyFile(() => 1500));

function summariseSection(section: CrossSection) {
  return summariseDecay(
    getComputedSection(createTestComputedAssessment({ crossSections: [section] })),
  );
}

describe('summariseDecay', () => {
  it('returns the decayed share of a hollow section', () => {
    const section = createTestCrossSection({ decayPolygons: [createTestCircle(0.15)] });

    expect(summariseSection(section)).toBe('25% decay');
  });

  it('labels a section without decay data as assumed solid', () => {
    expect(summariseSection(createTestCrossSection())).toBe('Assumed solid');
  });

  it('reports no decay for a sound tomogram', () => {
    expect(summariseSection(soundSection)).toBe('No decay found');
  });

  it('reports missing readings for a tomogram with a gap', () => {
    const tomogram = { ...soundSection.tomogram!, hasReadingGap: true };

    expect(summariseSection({ ...soundSection, tomogram })).toBe('Readings missing');
  });
});
