import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TomogramAlignment } from '@/components/crossSection/decay/TomogramAlignment';
import { DraftSectionLoader } from '@/components/crossSection/DraftSectionLoader';
import { SectionScreen } from '@/components/crossSection/SectionScreen';

const TITLE = 'Align tomogram';

export function TomogramAlignmentScreen({
  route,
}: StaticScreenProps<{ sectionId: string }>): ReactElement {
  return (
    <DraftSectionLoader title={TITLE} sectionId={route.params.sectionId}>
      {(section) => (
        <SectionScreen title={TITLE} section={section}>
          <TomogramAlignment section={section} />
        </SectionScreen>
      )}
    </DraftSectionLoader>
  );
}
