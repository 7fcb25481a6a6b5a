import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findGeometryViolation } from '@/domain/assessment/findSectionViolations';
import type { CrossSection } from '@/domain/records';
import { findSizeMismatch } from '@/domain/tomography/placement';
import { useUnits } from '@/hooks/useUnits';

interface FitNoticeProps {
  section: CrossSection;
  onReviewDecay: () => void;
}

/** Says when the bark or the decay may no longer fit an outline that has changed. */
export function FitNotice({ section, onReviewDecay }: FitNoticeProps): ReactElement | null {
  const units = useUnits();
  const violation = findGeometryViolation(section);
  const action = { label: 'Review', accessibilityLabel: 'Review decay', onPress: onReviewDecay };

  if (violation?.field === 'outline') return null;
  if (violation) {
    const message = describeInputProblem(violation, units);
    return (
      <Banner
        tone="critical"
        message={message}
        action={violation.field === 'decayPolygons' ? action : undefined}
      />
    );
  }
  if (!section.isDecayPositionUnconfirmed && !findSizeMismatch(section)) return null;
  return <Banner message="Check that the decay still fits" action={action} />;
}
