import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DraftNotices } from '@/components/wizard/DraftNotices';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { CrossSection } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';

interface SectionScreenProps extends PropsWithChildren {
  title: string;
  section: CrossSection;
  /** Defaults to a Done button, for screens whose edits are saved as they are made. */
  footer?: ReactNode;
}

/** The frame of a screen that edits one section of the draft. */
export function SectionScreen({
  title,
  section,
  footer,
  children,
}: SectionScreenProps): ReactElement {
  const navigation = useNavigation();
  const subtitle = `Section at ${formatSectionHeight(section.heightM, useUnits())}`;
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={footer ?? <Button label="Done" onPress={navigation.goBack} />}
    >
      <DraftNotices />
      {children}
    </Screen>
  );
}
