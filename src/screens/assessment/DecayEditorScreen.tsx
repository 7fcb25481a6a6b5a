import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DecayEditor } from '@/components/crossSection/decay/DecayEditor';
import { DraftSectionLoader } from '@/components/crossSection/DraftSectionLoader';
import { SectionScreen } from '@/components/crossSection/SectionScreen';

const TITLE = 'Draw decay';

export function DecayEditorScreen({
  route,
}: StaticScreenProps<{ sectionId: string }>): ReactElement {
  return (
    <DraftSectionLoader title={TITLE} sectionId={route.params.sectionId}>
      {(section) => (
        <SectionScreen title={TITLE} section={section}>
          <DecayEditor section={section} />
        </SectionScreen>
      )}
    </DraftSectionLoader>
  );
}
