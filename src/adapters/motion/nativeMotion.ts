import { DeviceMotion } from 'expo-sensors';

import type { MotionAdapter } from './motionAdapter';

const UPDATE_INTERVAL_MS = 50;

/** Uses DeviceMotion because Accelerometer reports opposite signs on iOS and Android. */
export const nativeMotion: MotionAdapter = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),

  watchGravity(listener) {
    let lastTimestamp: number | undefined;
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ accelerationIncludingGravity }) => {
      // Android omits the vector until both of its underlying sensors have reported.
      if (!accelerationIncludingGravity) return;
      const { x, y, z, timestamp } = accelerationIncludingGravity;
      // Android repeats a sample until the next one, which would make a moving phone look steady.
      if (timestamp === lastTimestamp) return;
      lastTimestamp = timestamp;
      listener({ x, y, z });
    });
    return () => subscription.remove();
  },
};
