import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ScanFindings } from '@/domain/pointCloud/measureScan';

/** Says what the scan does not show, and what to do about it. */
export function ScanLimitNotice({ findings }: { findings: ScanFindings }): ReactElement | null {
  const { crown, sections } = findings;
  if (sections.every(({ stems }) => stems.length === 0)) {
    return (
      <Banner
        message="No trunk outline was found"
        detail="The stem is too sparse here, or the scan is not upright. You can add sections as circles or ellipses."
      />
    );
  }
  if (!crown) {
    return (
      <Banner
        tone="primary"
        message="This scan does not reach the top of the tree"
        detail="Enter the height and crown in Measurements."
      />
    );
  }
  if (crown.crownWidthXM === null) {
    return (
      <Banner
        message="The scan cuts off the sides of the crown"
        detail="Enter the crown widths in Measurements."
      />
    );
  }
  if (crown.crownWidthYM === null) {
    return (
      <Banner
        message="The scan cuts off one side of the crown"
        detail="Enter the second crown width in Measurements."
      />
    );
  }
  return null;
}
