import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { StatCard } from '@/components/ui/StatCard';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findGeometryViolation } from '@/domain/assessment/findSectionViolations';
import { trimDecayToOutline } from '@/domain/crossSection/decayEdits';
import { formatPercent } from '@/domain/numbers';
import type { CrossSection } from '@/domain/records';
import { analyseSection, type SectionAnalysis } from '@/domain/statics/analyseSection';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

interface DecayFiguresProps {
  section: CrossSection;
  onChange: (section: CrossSection) => void;
}

function formatThinnestWall(
  { thinnestWallCm, isCavityOpen }: SectionAnalysis,
  units: UnitFormatter,
): string {
  if (thinnestWallCm === null) return 'Solid';
  return isCavityOpen ? 'Open' : units.formatQuantity('diameter', thinnestWallCm);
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
    return findGeometryViolation(trimmedSection) ? (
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

  const analysis = analyseSection(section);
  return (
    <StatCard
      stats={[
        { label: 'Decayed area', value: formatPercent(analysis.decayFraction) },
        { label: 'Strength lost', value: formatPercent(analysis.strengthLossFraction) },
        { label: 'Thinnest wall', value: formatThinnestWall(analysis, units) },
      ]}
    />
  );
}
