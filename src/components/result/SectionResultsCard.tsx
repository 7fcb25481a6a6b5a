import type { ReactElement } from 'react';

import { SectionDrawing } from '@/components/crossSection/SectionDrawing';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SafetyFactorSummary } from '@/components/ui/SafetyFactorSummary';
import {
  formatSectionTitle,
  listComputedSections,
  summariseDecay,
} from '@/domain/assessment/computedSections';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatSafetyFactor, getTreeStatus, TREE_STATUS_LABELS } from '@/domain/treeStatus';
import { useUnits } from '@/hooks/useUnits';

const THUMBNAIL_SIZE = 48;

interface SectionResultsCardProps {
  assessment: AssessmentWithResult;
  onSelect?: (sectionId: string) => void;
}

export function SectionResultsCard({
  assessment,
  onSelect,
}: SectionResultsCardProps): ReactElement {
  const units = useUnits();
  return (
    <ListCard>
      {listComputedSections(assessment).map((computedSection) => {
        const { section, result } = computedSection;
        const title = formatSectionTitle(computedSection, units);
        const decay = summariseDecay(computedSection);
        const modulus = units.formatQuantity('sectionModulus', result.sectionModulusM3);
        // On a small phone only a percentage leaves room for the modulus on its line.
        const separator = section.decayPolygons.length > 0 ? ' · ' : '\n';
        const status = TREE_STATUS_LABELS[getTreeStatus(result.safetyFactor)];
        return (
          <ListRow
            key={section.id}
            leading={<SectionDrawing section={section} size={THUMBNAIL_SIZE} />}
            title={title}
            subtitle={[decay, modulus].join(separator)}
            trailing={<SafetyFactorSummary safetyFactor={result.safetyFactor} />}
            accessibilityLabel={`Section at ${title}, ${decay}, factor ${formatSafetyFactor(result.safetyFactor)}, ${status}`}
            onPress={onSelect && (() => onSelect(section.id))}
          />
        );
      })}
    </ListCard>
  );
}
