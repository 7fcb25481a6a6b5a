import { Linking } from 'react-native';

import type { DeviceSettingsAdapter } from './deviceSettingsAdapter';

export const nativeDeviceSettings: DeviceSettingsAdapter = {
  openSettings: () => Linking.openSettings(),
};
