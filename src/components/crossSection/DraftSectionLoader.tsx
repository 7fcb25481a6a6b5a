import type { ReactElement } from 'react';

import { RecordFallbackScreen } from '@/components/ui/RecordFallbackScreen';
import type { CrossSection } from '@/domain/records';
import { useDraftSections } from '@/hooks/useDraftSections';

interface DraftSectionLoaderProps {
  /** The header's title when the section is gone. */
  title: string;
  sectionId: string;
  children: (section: CrossSection) => ReactElement;
}

/** Renders `children` with a section of the open draft, unless another device has removed it. */
export function DraftSectionLoader({
  title,
  sectionId,
  children,
}: DraftSectionLoaderProps): ReactElement {
  const section = useDraftSections().sections.find(({ id }) => id === sectionId);
  if (!section) return <RecordFallbackScreen title={title} recordName="section" queries={[]} />;
  return children(section);
}
