import * as Location from 'expo-location';

import type { LocationAdapter } from './locationAdapter';

export const nativeLocation: LocationAdapter = {
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async getPermission() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status;
  },

  async requestPermission() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    return status;
  },

  async getFix() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Highest,
    });
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },
};
