import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DecayOverview } from '@/components/crossSection/decay/DecayOverview';
import { SectionChips } from '@/components/crossSection/SectionChips';
import { SectionIllustration } from '@/components/crossSection/SectionIllustration';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextStepButton } from '@/components/wizard/NextStepButton';
import { WizardStepScreen } from '@/components/wizard/WizardStepScreen';
import { findOutlineViolation } from '@/domain/assessment/findSectionViolations';
import { getDrawnDecay } from '@/domain/crossSection/decayEdits';
import { doesDecayNeedAttention } from '@/domain/crossSection/sectionAttention';
import { useDraftSections } from '@/hooks/useDraftSections';

type TomographyScreenProps = StaticScreenProps<{ sectionId?: string } | undefined>;

export function TomographyScreen({ route }: TomographyScreenProps): ReactElement {
  const navigation = useNavigation();
  const { sections } = useDraftSections();
  const [selectedId, setSelectedId] = useState(
    route.params?.sectionId ?? sections.find(({ decayMeasuredAt }) => decayMeasuredAt)?.id,
  );
  const section = sections.find(({ id }) => id === selectedId) ?? sections.at(0);
  const hasValidOutline = section !== undefined && !findOutlineViolation(section.outline);

  function openCrossSections(): void {
    navigation.dispatch(StackActions.replace('CrossSections', { sectionId: section?.id }));
  }

  return (
    <WizardStepScreen
      step="Tomography"
      footer={
        <ButtonRow>
          {hasValidOutline && (
            <Button
              label={getDrawnDecay(section).length > 0 ? 'Edit decay' : 'Draw decay'}
              icon="draw"
              variant="outline"
              onPress={() => navigation.navigate('DecayEditor', { sectionId: section.id })}
            />
          )}
          <NextStepButton step="Tomography" isCompact={hasValidOutline} />
        </ButtonRow>
      }
    >
      {section && (
        <SectionChips
          sections={sections}
          selectedId={section.id}
          needsAttention={doesDecayNeedAttention}
          onSelect={setSelectedId}
        />
      )}
      {hasValidOutline ? (
        <DecayOverview key={section.id} section={section} />
      ) : (
        <EmptyState
          illustration={<SectionIllustration hasDecay />}
          title={section ? 'Finish this outline first' : 'Add a cross-section first'}
          message="Decay is recorded inside a section’s outline, from a tomogram, a resistance drill or your own drawing."
        >
          <Button label="Go to Cross-sections" variant="outline" onPress={openCrossSections} />
        </EmptyState>
      )}
    </WizardStepScreen>
  );
}
