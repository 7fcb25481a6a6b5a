import type { StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/adapters/bluetooth/bluetoothAdapter';

import type { DeviceName } from './simulatedDevices';
import type { Aim } from './simulatedSite';

export interface FieldConditions extends Aim {
  /** The one instrument that is within range. */
  deviceName: DeviceName;
  isDeviceOff: boolean;
  isDisplayInFeet: boolean;
  bluetoothState: BluetoothState;
  isCameraDenied: boolean;
  isBarometerDenied: boolean;
  areSensorsMissing: boolean;
  isHandShaking: boolean;
}

export type ConditionStore = StoreApi<FieldConditions>;

export const DEFAULT_CONDITIONS: FieldConditions = {
  station: 'Downhill',
  target: 'Base',
  deviceName: 'TruPulse 360i',
  isDeviceOff: false,
  isDisplayInFeet: false,
  bluetoothState: 'on',
  isCameraDenied: false,
  isBarometerDenied: false,
  areSensorsMissing: false,
  isHandShaking: false,
};
