import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TomogramAlignment } from '@/components/crossSection/decay/TomogramAlignment';
import { SectionEditorScreen } from '@/components/crossSection/SectionEditorScreen';

export function TomogramAlignmentScreen({
  route,
}: StaticScreenProps<{ sectionId: string }>): ReactElement {
  return (
    <SectionEditorScreen
      title="Align tomogram"
      sectionId={route.params.sectionId}
      Editor={TomogramAlignment}
    />
  );
}
