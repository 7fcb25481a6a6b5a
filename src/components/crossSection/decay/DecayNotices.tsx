import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { confirmDecay, confirmDecayPosition } from '@/domain/crossSection/decayEdits';
import { formatDate } from '@/domain/dates';
import type { CrossSection } from '@/domain/records';

interface DecayNoticesProps {
  section: CrossSection;
  onChange: (section: CrossSection) => void;
}

/** What the user has to check or confirm about a section's decay. */
export function DecayNotices({ section, onChange }: DecayNoticesProps): ReactElement {
  const { decayMeasuredAt } = section;
  return (
    <>
      {section.isDecayCarriedOver && decayMeasuredAt !== null && (
        <Banner
          icon="history"
          message={`Carried over from ${formatDate(decayMeasuredAt)}`}
          action={{
            label: 'Confirm',
            accessibilityLabel: 'Confirm decay',
            onPress: () => onChange(confirmDecay(section, new Date().toISOString())),
          }}
        />
      )}
      {section.isDecayPositionUnconfirmed && (
        <Banner
          message="The outline has changed"
          detail="Its decay was kept. Check that it sits in the right place."
          action={{
            label: 'Confirm',
            accessibilityLabel: 'Confirm the position of the decay',
            onPress: () => onChange(confirmDecayPosition(section)),
          }}
        />
      )}
    </>
  );
}
