import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TomogramView } from '@/components/crossSection/TomogramView';
import { InputsCard } from '@/components/result/InputsCard';
import {
  type ResultSectionProps,
  ResultSectionScreen,
} from '@/components/result/ResultSectionScreen';
import { SectionFigures } from '@/components/result/SectionFigures';
import { WindDirectionsCard } from '@/components/result/WindDirectionsCard';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { describeSectionInputs } from '@/domain/assessment/describeInputs';
import { listDirectionalFactors } from '@/domain/statics/windDirections';
import { type SectionRef, useResultLinks } from '@/hooks/useResultLinks';
import { useUnits } from '@/hooks/useUnits';

export function SectionDetailScreen({ route }: StaticScreenProps<SectionRef>): ReactElement {
  return (
    <ResultSectionScreen title="Section" sectionRef={route.params}>
      {(props) => <SectionDetail {...props} />}
    </ResultSectionScreen>
  );
}

function SectionDetail({ assessment, computedSection }: ResultSectionProps): ReactElement {
  const units = useUnits();
  const { openCalculation } = useResultLinks(assessment);
  const { section, result } = computedSection;
  return (
    <>
      <WindDirectionsCard
        section={section}
        factors={listDirectionalFactors(result, assessment.woodStrengthMPa)}
      />
      <SectionFigures computedSection={computedSection} />
      {section.tomogram && (
        <>
          <GroupHeading title="Tomogram" />
          <TomogramView section={section} />
        </>
      )}
      <GroupHeading title="Sources" />
      <InputsCard inputs={describeSectionInputs(section, units)} />
      <Button
        label="Follow the calculation"
        icon="calculator-variant-outline"
        variant="outline"
        onPress={() => openCalculation(section.id)}
      />
    </>
  );
}
