import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SightAxis } from '@/domain/instruments/clinometer';

import { DRIVERS } from './drivers/driverTable';
import type { RememberedInstrument } from './rangeFinderSource';

// These settings describe the phone and not the account, so they are neither per user nor synced.
const INSTRUMENT_KEY = 'device/instrument';
const ZERO_OFFSET_KEY_PREFIX = 'device/clinometerZero/';

interface StoredInstrument extends Omit<RememberedInstrument, 'driver'> {
  driverId: string;
}

export async function loadInstrument(): Promise<RememberedInstrument | null> {
  const json = await AsyncStorage.getItem(INSTRUMENT_KEY);
  if (json === null) return null;
  const { driverId, ...identity }: StoredInstrument = JSON.parse(json);
  const driver = DRIVERS.find(({ id }) => id === driverId);
  return driver ? { ...identity, driver } : null;
}

export function saveInstrument({ driver, ...identity }: RememberedInstrument): Promise<void> {
  const stored: StoredInstrument = { ...identity, driverId: driver.id };
  return AsyncStorage.setItem(INSTRUMENT_KEY, JSON.stringify(stored));
}

export function removeInstrument(): Promise<void> {
  return AsyncStorage.removeItem(INSTRUMENT_KEY);
}

/** Returns null if the clinometer has not been calibrated along `axis`. */
export async function loadZeroOffsetDeg(axis: SightAxis): Promise<number | null> {
  const text = await AsyncStorage.getItem(ZERO_OFFSET_KEY_PREFIX + axis);
  return text === null ? null : Number(text);
}

export function saveZeroOffsetDeg(axis: SightAxis, offsetDeg: number): Promise<void> {
  return AsyncStorage.setItem(ZERO_OFFSET_KEY_PREFIX + axis, String(offsetDeg));
}
