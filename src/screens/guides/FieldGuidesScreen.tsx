import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { GuideList } from '@/components/guides/GuideList';
import { GUIDE_GROUPS } from '@/components/guides/guides';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function FieldGuidesScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Field guides" />}>
      {GUIDE_GROUPS.map(({ title, guideIds }) => (
        <Fragment key={title}>
          <GroupHeading title={title} variant="muted" />
          <GuideList
            guideIds={guideIds}
            onOpen={(guideId) => navigation.navigate('FieldGuide', { guideId })}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
