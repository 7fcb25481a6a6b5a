import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DecayEditor } from '@/components/crossSection/decay/DecayEditor';
import { SectionEditorScreen } from '@/components/crossSection/SectionEditorScreen';

export function DecayEditorScreen({
  route,
}: StaticScreenProps<{ sectionId: string }>): ReactElement {
  return (
    <SectionEditorScreen
      title="Draw decay"
      sectionId={route.params.sectionId}
      Editor={DecayEditor}
    />
  );
}
