import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionAdapter } from './motionAdapter';

const UPDATE_INTERVAL_MS = 50;
const STANDARD_GRAVITY_M_PER_S2 = 9.80665;
/** A sample is in g. At rest it points down on iOS, and up on Android. */
const SAMPLE_FACTOR = (Platform.OS === 'ios' ? 1 : -1) * STANDARD_GRAVITY_M_PER_S2;

/** Uses Accelerometer because DeviceMotion needs a gyroscope, which many Android phones lack. */
export const nativeMotion: MotionAdapter = {
  isAvailable: () => Accelerometer.isAvailableAsync(),

  watchGravity(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      listener({ x: SAMPLE_FACTOR * x, y: SAMPLE_FACTOR * y, z: SAMPLE_FACTOR * z }),
    );
    return () => subscription.remove();
  },
};
