import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SafetyFactorSummary } from '@/components/ui/SafetyFactorSummary';
import { StatCard } from '@/components/ui/StatCard';
import { type ComputedSection, summariseDecay } from '@/domain/assessment/computedSections';
import { useUnits } from '@/hooks/useUnits';

import { DecayStatCard } from './DecayStatCard';
import { FactorComparisonCard } from './FactorComparisonCard';

export function SectionFigures({
  computedSection,
}: {
  computedSection: ComputedSection;
}): ReactElement {
  const units = useUnits();
  const { result } = computedSection;
  return (
    <>
      {result.thinnestWallCm === null ? (
        <ListCard>
          <ListRow
            title="Safety factor"
            subtitle={summariseDecay(computedSection)}
            trailing={<SafetyFactorSummary safetyFactor={result.safetyFactor} />}
          />
        </ListCard>
      ) : (
        <>
          <FactorComparisonCard
            before={{ label: 'If solid', safetyFactor: result.solidSafetyFactor }}
            after={{ label: 'With decay', safetyFactor: result.safetyFactor }}
          />
          <DecayStatCard analysis={result} />
        </>
      )}
      <StatCard
        stats={[
          { label: 'Sound wood', value: units.formatQuantity('sectionArea', result.areaM2) },
          {
            label: 'Section modulus',
            value: units.formatQuantity('sectionModulus', result.sectionModulusM3),
          },
          { label: 'Moment', value: units.formatQuantity('moment', result.bendingMomentNm) },
        ]}
      />
    </>
  );
}
