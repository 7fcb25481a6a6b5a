import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { findPendingChoice } from '@/domain/crossSection/referenceChoice';
import type { CrossSection } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';

export function PendingDecayBanner({ section }: { section: CrossSection }): ReactElement {
  const navigation = useNavigation();
  const height = formatSectionHeight(section.heightM, useUnits());
  const cause =
    findPendingChoice(section) === 'reference' ? 'Its decay is gradual' : 'Its readings have a gap';
  return (
    <Banner
      tone="critical"
      message={`Choose the decay area at ${height} before you finalise`}
      detail={`${cause}, so this factor may be too high.`}
      action={{
        label: 'Choose',
        accessibilityLabel: `Choose the decay area at ${height}`,
        onPress: () =>
          navigation.dispatch(StackActions.replace('Tomography', { sectionId: section.id })),
      }}
    />
  );
}
