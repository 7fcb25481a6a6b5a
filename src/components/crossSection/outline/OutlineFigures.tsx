import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { StatCard } from '@/components/ui/StatCard';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findOutlineViolation } from '@/domain/assessment/findSectionViolations';
import { computeMeanDiameterCm } from '@/domain/crossSection/outlineShape';
import type { CrossSection } from '@/domain/records';
import { analyseSection } from '@/domain/statics/analyseSection';
import { useUnits } from '@/hooks/useUnits';

/** The outline's figures, or the reason why it has none. The modulus is net of bark and decay. */
export function OutlineFigures({ section }: { section: CrossSection }): ReactElement {
  const units = useUnits();
  const violation = findOutlineViolation(section.outline);
  if (violation) {
    const tone = violation.code === 'tooFewVertices' ? 'primary' : 'critical';
    return <Banner tone={tone} message={describeInputProblem(violation, units)} />;
  }

  const { outlineAreaM2, sectionModulusM3 } = analyseSection(section);
  return (
    <StatCard
      stats={[
        { label: 'Area', value: units.formatQuantity('sectionArea', outlineAreaM2) },
        {
          label: 'Mean diameter',
          value: units.formatQuantity('diameter', computeMeanDiameterCm(section.outline)),
        },
        {
          label: 'Section modulus',
          value: units.formatQuantity('sectionModulus', sectionModulusM3),
        },
      ]}
    />
  );
}
