import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findSectionHeightViolation } from '@/domain/assessment/findSectionViolations';
import { confirmOutline, markOutlineReviewed } from '@/domain/crossSection/outlineEdits';
import { formatDate } from '@/domain/dates';
import type { CrossSection } from '@/domain/records';
import { useDraft } from '@/hooks/useDraft';
import { useUnits } from '@/hooks/useUnits';

import { DbhNotice } from './DbhNotice';

interface OutlineNoticesProps {
  section: CrossSection;
  onChange: (section: CrossSection) => void;
  onPickStem: () => void;
}

/** What the user has to fix, check or confirm about an outline, apart from its vertices. */
export function OutlineNotices({
  section,
  onChange,
  onPickStem,
}: OutlineNoticesProps): ReactElement {
  const units = useUnits();
  const { assessment } = useDraft();
  const { extraction } = section;
  const heightViolation = findSectionHeightViolation(section.heightM, assessment);
  return (
    <>
      {heightViolation && (
        <Banner tone="critical" message={describeInputProblem(heightViolation, units)} />
      )}
      <DbhNotice section={section} onChange={onChange} />
      {section.isOutlineCarriedOver && (
        <Banner
          icon="history"
          message={`Carried over from ${formatDate(section.outlineMeasuredAt)}`}
          action={{
            label: 'Confirm',
            accessibilityLabel: 'Confirm outline',
            onPress: () => onChange(confirmOutline(section, new Date().toISOString())),
          }}
        />
      )}
      {extraction?.needsReview && (
        <Banner
          message="The scan is unclear here"
          detail="Compare it with the trunk."
          action={{
            label: 'Confirm',
            accessibilityLabel: 'Confirm the scanned shape',
            onPress: () => onChange(markOutlineReviewed(section)),
          }}
        />
      )}
      {extraction && extraction.stemCount > 1 && (
        <Banner
          tone="primary"
          icon="source-fork"
          message={`One of ${extraction.stemCount} stems at this height`}
          action={{ label: 'Pick stem', onPress: onPickStem }}
        />
      )}
    </>
  );
}
