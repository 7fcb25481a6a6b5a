import { createTestTomographyFile } from '@/domain/tomography/testing/tomograms';

import { describeAbsentDecay } from './describeSection';
import { createSectionWithTomogram } from './testing/sections';

const SOUND_SECTION = createSectionWithTomogram(createTestTomographyFile(() => 1500));

it('reports no decay for a complete tomogram of sound wood', () => {
  expect(describeAbsentDecay(SOUND_SECTION)).toBe('No decay found');
});

it('does not rule out decay when hasReadingGap is true', () => {
  const tomogram = SOUND_SECTION.tomogram && { ...SOUND_SECTION.tomogram, hasReadingGap: true };

  expect(describeAbsentDecay({ ...SOUND_SECTION, tomogram })).toBe('Readings missing');
});
