import * as Haptics from 'expo-haptics';

import type { HapticsAdapter } from './hapticsAdapter';

export const nativeHaptics: HapticsAdapter = {
  playTick: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
