import type { ReactElement } from 'react';

import { DecayStatCard } from '@/components/result/DecayStatCard';
import { Banner } from '@/components/ui/Banner';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findGeometryViolation } from '@/domain/assessment/findSectionViolations';
import { trimDecayToOutline } from '@/domain/crossSection/decayEdits';
import type { CrossSection } from '@/domain/records';
import { analyseSection } from '@/domain/statics/analyseSection';
import { useUnits } from '@/hooks/useUnits';

interface DecayFiguresProps {
  section: CrossSection;
  onChange: (section: CrossSection) => void;
}

/** What the decay costs the section, or the reason why that cannot be computed. */
export function DecayFigures({ section, onChange }: DecayFiguresProps): ReactElement {
  const units = useUnits();
  const violation = findGeometryViolation(section);
  if (violation) {
    const message = describeInputProblem(violation, units);
    if (violation.code !== 'decayOutsideOutline')
      return <Banner tone="critical" message={message} />;
    const trimmedSection = trimDecayToOutline(section);
    return findGeometryViolation(trimmedSection)?.code === 'decayOutsideOutline' ? (
      <Banner
        tone="critical"
        message={message}
        detail="One area is wholly outside. Move or delete it."
      />
    ) : (
      <Banner
        tone="critical"
        message={message}
        action={{ label: 'Trim to outline', onPress: () => onChange(trimmedSection) }}
      />
    );
  }

  return <DecayStatCard analysis={analyseSection(section)} />;
}
