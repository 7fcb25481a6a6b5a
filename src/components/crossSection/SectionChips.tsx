import type { PropsWithChildren, ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { formatSectionTitle } from '@/domain/assessment/computedSections';
import type { CrossSection } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';

interface SectionChipsProps extends PropsWithChildren {
  sections: CrossSection[];
  selectedId: string;
  governingId?: string;
  /** A section that has something to fix or check gets an alert icon. */
  needsAttention?: (section: CrossSection) => boolean;
  onSelect: (sectionId: string) => void;
}

export function SectionChips({
  sections,
  selectedId,
  governingId,
  needsAttention,
  onSelect,
  children,
}: SectionChipsProps): ReactElement {
  const units = useUnits();
  return (
    <ChipRow layout="wrap">
      {sections.map((section) => (
        <Chip
          key={section.id}
          label={formatSectionTitle({ section, isGoverning: section.id === governingId }, units)}
          icon={
            section.id !== selectedId && needsAttention?.(section) ? 'alert-outline' : undefined
          }
          isSelected={section.id === selectedId}
          onPress={() => onSelect(section.id)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
