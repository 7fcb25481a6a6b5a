import {
  ACCURACIES,
  type Accuracy,
  PHONE_INCLINATION_UNCERTAINTY_DEG,
} from '@/domain/instruments/accuracy';
import type { Capability, InstrumentReading } from '@/domain/instruments/reading';

import type { ReadingKind } from './checkReading';
import type { Observation } from './observation';

/** What the user measures with. */
export interface Equipment {
  kind: 'instrument' | 'phone' | 'typed';
  name: string;
  capabilities: Capability[];
  accuracy: Accuracy;
  usesPhoneAngle: boolean;
}

/** How one reading reaches the app. */
export type InputMode = 'laser' | 'laserWithPhoneAngle' | 'clinometer' | 'barometer' | 'typed';

export const TYPED_EQUIPMENT: Equipment = {
  kind: 'typed',
  name: 'Typed reading',
  capabilities: ['distance', 'inclination', 'azimuth', 'height', 'tape'],
  accuracy: ACCURACIES.handInstrument,
  usesPhoneAngle: false,
};

export function createPhoneEquipment(capabilities: Capability[]): Equipment {
  return { ...TYPED_EQUIPMENT, kind: 'phone', name: 'Phone', capabilities, usesPhoneAngle: true };
}

/** Returns `laser` with the phone's inclination in place of its own. */
export function pairWithPhoneAngle(laser: Equipment): Equipment {
  return { ...laser, capabilities: [...laser.capabilities, 'inclination'], usesPhoneAngle: true };
}

export function getInputMode(equipment: Equipment, readingKind: ReadingKind): InputMode {
  if (readingKind === 'pressure') return 'barometer';
  if (readingKind === 'angle' && equipment.usesPhoneAngle) return 'clinometer';
  if (equipment.kind !== 'instrument') return 'typed';
  return equipment.usesPhoneAngle && readingKind !== 'distance' ? 'laserWithPhoneAngle' : 'laser';
}

export function isLaserMode(inputMode: InputMode | null): boolean {
  return inputMode === 'laser' || inputMode === 'laserWithPhoneAngle';
}

export function createObservation(
  reading: InstrumentReading,
  equipment: Equipment,
  inputMode: InputMode,
  takenAt: string,
): Observation {
  const { name, accuracy } = inputMode === 'typed' ? TYPED_EQUIPMENT : equipment;
  const observation = { reading, takenAt, accuracy, instrumentName: name, isFromLaser: false };
  const phoneAccuracy = { ...accuracy, inclinationDeg: PHONE_INCLINATION_UNCERTAINTY_DEG };
  switch (inputMode) {
    case 'laser':
      return { ...observation, isFromLaser: true };
    case 'laserWithPhoneAngle':
      return {
        ...observation,
        accuracy: phoneAccuracy,
        instrumentName: `${name} with phone angle`,
        isFromLaser: true,
      };
    case 'clinometer':
      return { ...observation, accuracy: phoneAccuracy, instrumentName: 'Phone clinometer' };
    case 'barometer':
    case 'typed':
      return observation;
  }
}
