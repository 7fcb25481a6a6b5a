import { colors, tones } from '@/constants/theme';
import type { CrossSection } from '@/domain/records';
import { getTreeStatus } from '@/domain/treeStatus';
import { PREVIEW_SECTION_ID } from '@/domain/viewer/slicePreview';

/** Returns the colour of a section's plane and label: its status, or white for the preview. */
export function getSectionColor({ id, safetyFactor }: CrossSection): string {
  if (id === PREVIEW_SECTION_ID) return colors.textOnPrimary;
  return safetyFactor === null
    ? colors.textMutedOnPrimary
    : tones[getTreeStatus(safetyFactor)].fill;
}
