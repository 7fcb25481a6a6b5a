import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GuideList } from '@/components/guides/GuideList';
import { GUIDE_GROUPS, type GuideId, GUIDES } from '@/components/guides/guides';
import { GuideSectionView } from '@/components/guides/GuideSectionView';
import { Banner } from '@/components/ui/Banner';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUnits } from '@/hooks/useUnits';

export function FieldGuideScreen({ route }: StaticScreenProps<{ guideId: GuideId }>): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const currentId = route.params.guideId;
  const guide = GUIDES[currentId];
  const group = GUIDE_GROUPS.find(({ guideIds }) => guideIds.includes(currentId));

  return (
    <Screen header={<ScreenHeader title={guide.title} subtitle="Field guide" />}>
      {guide.getSections(units).map((section) => (
        <GuideSectionView key={section.heading} {...section} />
      ))}
      <Banner message={guide.caution} />
      <GroupHeading title="More guides" variant="muted" />
      <GuideList
        guideIds={group?.guideIds.filter((guideId) => guideId !== currentId) ?? []}
        onOpen={(guideId) => navigation.dispatch(StackActions.replace('FieldGuide', { guideId }))}
      />
    </Screen>
  );
}
