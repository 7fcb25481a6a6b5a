import { Barometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import type { BarometerAdapter } from './barometerAdapter';

const UPDATE_INTERVAL_MS = 500;

export const nativeBarometer: BarometerAdapter = {
  isAvailable: () => Barometer.isAvailableAsync(),

  async requestPermission() {
    if (Platform.OS === 'android') return true;
    // iOS needs Motion & Fitness, but Barometer.requestPermissionsAsync always reports granted.
    const { granted } = await DeviceMotion.requestPermissionsAsync();
    return granted;
  },

  watchPressure(listener) {
    Barometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Barometer.addListener(({ pressure }) => listener(pressure));
    return () => subscription.remove();
  },
};
