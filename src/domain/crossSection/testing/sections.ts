import { applyTomogram } from '@/domain/crossSection/applyTomogram';
import type { CrossSection } from '@/domain/records';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import { createTestCrossSection } from '@/testing/records';

export const EDIT_TIMESTAMP = '2027-01-09T12:00:00.000Z';
const TEST_TOMOGRAPHY_FILE_KEY = '22222222-2222-4222-8222-222222222222.csv';

/** Returns the test section, of 0.3 m radius, with `file` imported at `EDIT_TIMESTAMP`. */
export function createSectionWithTomogram(
  file: TomographyFile,
  overrides: Partial<CrossSection> = {},
): CrossSection {
  return applyTomogram(createTestCrossSection(overrides), file, {
    fileName: 'lime.csv',
    fileKey: TEST_TOMOGRAPHY_FILE_KEY,
    measuredAt: EDIT_TIMESTAMP,
  });
}
