import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { isCrownCropped } from '@/domain/pointCloud/measureCrown';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';

/** Says what the scan does not show, and what to do about it. */
export function ScanLimitNotice({ findings }: { findings: ScanFindings }): ReactElement | null {
  const { crown, sections } = findings;
  if (sections.every(({ stems }) => stems.length === 0)) {
    return (
      <Banner
        message="No trunk outline was found"
        detail="The stem is too sparse, or the scan isn’t upright. Add sections as circles or ellipses."
      />
    );
  }
  if (!crown) {
    return (
      <Banner
        tone="primary"
        message="The scan doesn’t reach the treetop"
        detail="Height and crown come from the Measurements step."
      />
    );
  }
  if (isCrownCropped(crown)) {
    return (
      <Banner
        message="The scan cuts off part of the crown"
        detail="Its widths come from Measurements."
      />
    );
  }
  return null;
}
