import { createStore } from 'zustand/vanilla';

import type { BarometerAdapter } from '@/adapters/barometer/barometerAdapter';
import type { CameraAdapter } from '@/adapters/camera/cameraAdapter';
import type { MotionAdapter } from '@/adapters/motion/motionAdapter';

import { type ConditionStore, DEFAULT_CONDITIONS, type FieldConditions } from './fieldConditions';
import { SimulatedBluetooth } from './simulatedBluetooth';
import { createSimulatedCamera } from './simulatedCamera';
import { createSimulatedBarometer, createSimulatedMotion } from './simulatedSensors';

export interface FieldSimulator {
  conditions: ConditionStore;
  adapters: {
    barometer: BarometerAdapter;
    bluetooth: SimulatedBluetooth;
    camera: CameraAdapter;
    motion: MotionAdapter;
  };
}

/** Simulates an instrument and a phone that are both aimed at one tree on a slope. */
export function createFieldSimulator(overrides: Partial<FieldConditions> = {}): FieldSimulator {
  const conditions = createStore(() => ({ ...DEFAULT_CONDITIONS, ...overrides }));
  const camera = createSimulatedCamera(conditions);
  return {
    conditions,
    adapters: {
      barometer: createSimulatedBarometer(conditions),
      bluetooth: new SimulatedBluetooth(conditions),
      camera,
      motion: createSimulatedMotion(conditions, () =>
        camera.isPreviewMounted() ? 'camera' : 'edge',
      ),
    },
  };
}
