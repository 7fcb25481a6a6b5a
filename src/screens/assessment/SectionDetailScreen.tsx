import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SectionChips } from '@/components/crossSection/SectionChips';
import { TomogramView } from '@/components/crossSection/TomogramView';
import { InputsCard } from '@/components/result/InputsCard';
import { ResultLoader } from '@/components/result/ResultLoader';
import { formatResultSubtitle, type ResultProps } from '@/components/result/resultProps';
import { SectionFigures } from '@/components/result/SectionFigures';
import { WindDirectionsCard } from '@/components/result/WindDirectionsCard';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getComputedSection } from '@/domain/assessment/computedSections';
import { describeSectionInputs } from '@/domain/assessment/describeInputs';
import { listDirectionalFactors } from '@/domain/statics/windDirections';
import { type SectionRef, useResultLinks } from '@/hooks/useResultLinks';
import { useUnits } from '@/hooks/useUnits';

const TITLE = 'Section';

export function SectionDetailScreen({ route }: StaticScreenProps<SectionRef>): ReactElement {
  return (
    <ResultLoader title={TITLE} assessmentRef={route.params}>
      {(props) => <SectionDetail {...props} initialSectionId={route.params.sectionId} />}
    </ResultLoader>
  );
}

function SectionDetail({
  tree,
  assessment,
  initialSectionId,
}: ResultProps & { initialSectionId: string }): ReactElement {
  const units = useUnits();
  const { openCalculation } = useResultLinks(assessment);
  const [sectionId, setSectionId] = useState(initialSectionId);
  const computedSection = getComputedSection(assessment, sectionId);
  const { section, result } = computedSection;
  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={formatResultSubtitle({ tree, assessment })} />}
    >
      <SectionChips
        sections={assessment.crossSections}
        governingId={assessment.governingSectionId}
        selectedId={section.id}
        onSelect={setSectionId}
      />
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
    </Screen>
  );
}
