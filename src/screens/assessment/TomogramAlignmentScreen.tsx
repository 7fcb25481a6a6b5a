import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TomogramAlignment } from '@/components/crossSection/decay/TomogramAlignment';
import { SectionScreen } from '@/components/crossSection/SectionScreen';
import { RecordFallbackScreen } from '@/components/ui/RecordFallbackScreen';
import { useDraftSections } from '@/hooks/useDraftSections';

const TITLE = 'Align tomogram';

export function TomogramAlignmentScreen({
  route,
}: StaticScreenProps<{ sectionId: string }>): ReactElement {
  const section = useDraftSections().sections.find(({ id }) => id === route.params.sectionId);
  if (!section) return <RecordFallbackScreen title={TITLE} recordName="section" queries={[]} />;
  return (
    <SectionScreen title={TITLE} section={section}>
      <TomogramAlignment section={section} />
    </SectionScreen>
  );
}
