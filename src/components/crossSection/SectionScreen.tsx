import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DraftNotices } from '@/components/wizard/DraftNotices';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { CrossSection } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';

interface SectionScreenProps extends PropsWithChildren {
  title: string;
  section: CrossSection;
  footer: ReactNode;
}

/** The frame of a screen that edits one section of the draft. */
export function SectionScreen({
  title,
  section,
  footer,
  children,
}: SectionScreenProps): ReactElement {
  const subtitle = `Section at ${formatSectionHeight(section.heightM, useUnits())}`;
  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} />} footer={footer}>
      <DraftNotices />
      {children}
    </Screen>
  );
}
