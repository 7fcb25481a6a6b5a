import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { CrossSection } from '@/domain/records';

import { DraftSectionLoader } from './DraftSectionLoader';
import { SectionScreen } from './SectionScreen';

interface SectionEditorScreenProps {
  title: string;
  sectionId: string;
  Editor: ComponentType<{ section: CrossSection }>;
}

/** A screen whose `Editor` saves each edit as it is made, so that Done only goes back. */
export function SectionEditorScreen({
  title,
  sectionId,
  Editor,
}: SectionEditorScreenProps): ReactElement {
  const navigation = useNavigation();
  const footer = <Button label="Done" onPress={navigation.goBack} />;
  return (
    <DraftSectionLoader title={title} sectionId={sectionId}>
      {(section) => (
        <SectionScreen title={title} section={section} footer={footer}>
          <Editor section={section} />
        </SectionScreen>
      )}
    </DraftSectionLoader>
  );
}
