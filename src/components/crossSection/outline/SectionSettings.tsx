import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { QuantitySheet } from '@/components/crossSection/QuantitySheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { describeInputProblem } from '@/domain/assessment/describeInputProblem';
import { findGeometryViolation } from '@/domain/assessment/findSectionViolations';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { setBarkThickness } from '@/domain/crossSection/outlineEdits';
import type { CrossSection } from '@/domain/records';
import { useDraft } from '@/hooks/useDraft';
import { useDraftSections } from '@/hooks/useDraftSections';
import { useFeedback } from '@/hooks/useFeedback';
import { useUnits } from '@/hooks/useUnits';

import { findHeightError } from './outlineFormValues';

interface SectionSettingsProps {
  section: CrossSection;
  onChange: (section: CrossSection) => void;
}

export function SectionSettings({ section, onChange }: SectionSettingsProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const { assessment } = useDraft();
  const { deleteSection } = useDraftSections();
  const { requestConfirmation } = useFeedback();
  const [openSheet, setOpenSheet] = useState<'bark' | 'height' | null>(null);
  const heightText = formatSectionHeight(section.heightM, units);

  function findBarkError(barkThicknessCm: number): string | undefined {
    const violation = findGeometryViolation({
      outline: section.outline,
      decayPolygons: [],
      barkThicknessCm,
    });
    return violation ? describeInputProblem(violation, units) : undefined;
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove the section at ${heightText}?`,
      message: `Its outline${section.decayMeasuredAt ? ' and its decay data' : ''} will be removed from this assessment.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) deleteSection(section.id);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="circle-double"
          title="Bark deducted"
          value={
            section.barkThicknessCm > 0
              ? units.formatQuantity('diameter', section.barkThicknessCm, 1)
              : 'None'
          }
          onPress={() => setOpenSheet('bark')}
        />
        {!section.extraction && (
          <ListRow
            icon="arrow-expand-vertical"
            title="Height"
            value={heightText}
            onPress={() => setOpenSheet('height')}
          />
        )}
        <ListRow
          icon="rotate-3d-variant"
          title="See it on the trunk in 3D"
          onPress={() =>
            navigation.navigate('Viewer', {
              treeId: assessment.treeId,
              assessmentId: assessment.id,
              sectionId: section.id,
            })
          }
        />
        <ListRow
          icon="trash-can-outline"
          title="Remove this section"
          isDestructive
          onPress={() => void confirmRemoval()}
        />
      </ListCard>
      <QuantitySheet
        title="Deduct bark"
        isOpen={openSheet === 'bark'}
        onClose={() => setOpenSheet(null)}
        label="Bark thickness"
        hint="Bark carries no load. This much is taken off all round the outline; 0 deducts none."
        quantity="diameter"
        initialValue={section.barkThicknessCm}
        findError={findBarkError}
        onSave={(barkThicknessCm) => onChange(setBarkThickness(section, barkThicknessCm))}
      />
      <QuantitySheet
        title="Section height"
        isOpen={openSheet === 'height'}
        onClose={() => setOpenSheet(null)}
        label="Height above ground"
        quantity="length"
        initialValue={section.heightM}
        findError={(heightM) => findHeightError(heightM, assessment, units, section.id)}
        onSave={(heightM) => onChange({ ...section, heightM })}
      />
    </>
  );
}
