import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { formatSectionTitle, listComputedSections } from '@/domain/assessment/computedSections';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { useUnits } from '@/hooks/useUnits';

interface SectionChipsProps {
  assessment: AssessmentWithResult;
  selectedId: string;
  onSelect: (sectionId: string) => void;
}

export function SectionChips({
  assessment,
  selectedId,
  onSelect,
}: SectionChipsProps): ReactElement {
  const units = useUnits();
  return (
    <ChipRow>
      {listComputedSections(assessment)
        .reverse()
        .map((computedSection) => {
          const { id } = computedSection.section;
          return (
            <Chip
              key={id}
              label={formatSectionTitle(computedSection, units)}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          );
        })}
    </ChipRow>
  );
}
