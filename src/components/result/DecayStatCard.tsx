import type { ReactElement } from 'react';

import { StatCard } from '@/components/ui/StatCard';
import { formatPercent } from '@/domain/numbers';
import type { SectionAnalysis } from '@/domain/statics/analyseSection';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

export function formatThinnestWall(
  { thinnestWallCm, isCavityOpen }: SectionAnalysis,
  units: UnitFormatter,
): string {
  if (thinnestWallCm === null) return 'Solid';
  return isCavityOpen ? 'Open' : units.formatQuantity('diameter', thinnestWallCm);
}

export function DecayStatCard({ analysis }: { analysis: SectionAnalysis }): ReactElement {
  const units = useUnits();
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
