import { useNavigation } from '@react-navigation/native';

import type { HeaderAction } from '@/components/ui/ScreenHeader';

import type { GuideId } from './guides';

/** Returns the help button of a screen header. */
export function useGuideAction(guideId: GuideId): HeaderAction {
  const navigation = useNavigation();
  return {
    icon: 'help-circle-outline',
    label: 'Field guide',
    onPress: () => navigation.navigate('FieldGuide', { guideId }),
  };
}
