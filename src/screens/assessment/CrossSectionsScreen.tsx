import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { NoSectionsState } from '@/components/crossSection/outline/NoSectionsState';
import { OutlineEditor } from '@/components/crossSection/outline/OutlineEditor';
import { OutlineForm } from '@/components/crossSection/outline/OutlineForm';
import { SectionChips } from '@/components/crossSection/SectionChips';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { WizardStepScreen } from '@/components/wizard/WizardStepScreen';
import { createCrossSection, type MeasuredOutline } from '@/domain/crossSection/createCrossSection';
import { doesOutlineNeedAttention } from '@/domain/crossSection/sectionAttention';
import { MAX_SECTION_COUNT } from '@/domain/crossSection/sectionList';
import { useDraft } from '@/hooks/useDraft';
import { useDraftSections } from '@/hooks/useDraftSections';
import { createId } from '@/services/ids';

type CrossSectionsScreenProps = StaticScreenProps<{ sectionId?: string } | undefined>;

export function CrossSectionsScreen({ route }: CrossSectionsScreenProps): ReactElement {
  const navigation = useNavigation();
  const { assessment } = useDraft();
  const { sections, saveSection } = useDraftSections();
  const [selectedId, setSelectedId] = useState(route.params?.sectionId);
  const [isFormOpen, setFormOpen] = useState(false);
  const section = sections.find(({ id }) => id === selectedId) ?? sections.at(0);

  function addSection(outline: MeasuredOutline, heightM: number): void {
    const id = createId();
    saveSection(createCrossSection({ id, heightM, ...outline }));
    setSelectedId(id);
    setFormOpen(false);
  }

  function openTomography(): void {
    navigation.dispatch(StackActions.replace('Tomography', { sectionId: section?.id }));
  }

  return (
    <WizardStepScreen
      step="CrossSections"
      footer={
        <Button
          label="Next: Tomography"
          variant={section ? 'primary' : 'outline'}
          onPress={openTomography}
        />
      }
    >
      {section ? (
        <>
          <SectionChips
            sections={sections}
            selectedId={section.id}
            needsAttention={(candidate) => doesOutlineNeedAttention(candidate, assessment)}
            onSelect={setSelectedId}
          >
            {sections.length < MAX_SECTION_COUNT && (
              <Chip
                role="button"
                icon="plus"
                label="Add height"
                onPress={() => setFormOpen(true)}
              />
            )}
          </SectionChips>
          <OutlineEditor key={section.id} section={section} onReviewDecay={openTomography} />
        </>
      ) : (
        <NoSectionsState onOpenForm={() => setFormOpen(true)} onAddSection={addSection} />
      )}
      <Sheet title="New cross-section" isOpen={isFormOpen} onClose={() => setFormOpen(false)}>
        <OutlineForm onSubmit={addSection} />
      </Sheet>
    </WizardStepScreen>
  );
}
