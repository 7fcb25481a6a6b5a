import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { colors } from '@/constants/theme';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 starts the back swipe anywhere on the screen, which would take drags from the editors.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};
