import { type ReactElement, type ReactNode, useState } from 'react';

import { SectionChips } from '@/components/crossSection/SectionChips';
import { Screen } from '@/components/ui/Screen';
import { type ComputedSection, getComputedSection } from '@/domain/assessment/computedSections';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { SectionRef } from '@/hooks/useResultLinks';

import { ResultHeader } from './ResultHeader';
import { ResultLoader } from './ResultLoader';

export interface ResultSectionProps {
  assessment: AssessmentWithResult;
  computedSection: ComputedSection;
}

interface ResultSectionScreenProps {
  title: string;
  /** The section that is selected at first. */
  sectionRef: SectionRef;
  children: (props: ResultSectionProps) => ReactNode;
}

/** The frame of a screen that shows the sections of a result, one at a time. */
export function ResultSectionScreen({
  title,
  sectionRef,
  children,
}: ResultSectionScreenProps): ReactElement {
  const [sectionId, setSectionId] = useState(sectionRef.sectionId);
  return (
    <ResultLoader title={title} assessmentRef={sectionRef}>
      {({ tree, assessment }) => {
        const computedSection = getComputedSection(assessment, sectionId);
        return (
          <Screen header={<ResultHeader title={title} tree={tree} assessment={assessment} />}>
            <SectionChips
              sections={assessment.crossSections}
              selectedId={computedSection.section.id}
              governingId={assessment.governingSectionId}
              onSelect={setSectionId}
            />
            {children({ assessment, computedSection })}
          </Screen>
        );
      }}
    </ResultLoader>
  );
}
