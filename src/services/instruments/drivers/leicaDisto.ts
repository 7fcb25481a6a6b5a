import { ACCURACIES } from '@/domain/instruments/accuracy';
import { createDataView, LITTLE_ENDIAN } from '@/domain/instruments/bytes';
import {
  type InstrumentReading,
  isValidDistance,
  isValidInclination,
} from '@/domain/instruments/reading';
import { convertToDegrees } from '@/domain/numbers';
import { runOnAbort } from '@/services/instruments/abortSignals';
import type { InstrumentLink } from '@/services/instruments/instrumentLink';

import type { InstrumentDriver, ReadingListener } from './instrumentDriver';

const SERVICE_UUID = '3ab10100-f831-4395-b29d-570977d5bf94';
const DISTANCE_UUID = '3ab10101-f831-4395-b29d-570977d5bf94';
const DISPLAY_UNIT_UUID = '3ab10102-f831-4395-b29d-570977d5bf94';
const INCLINATION_UUID = '3ab10103-f831-4395-b29d-570977d5bf94';
const COMBINED_UUID = '3ab1010d-f831-4395-b29d-570977d5bf94';

const COMBINED_PACKET_LENGTH = 20;
const COMBINED_OFFSETS = { distance: 0, inclination: 4, counter: 18 };
const MAX_METRIC_UNIT_CODE = 3;
/** A shot's distance and inclination are separate events, which may arrive in either order. */
const PAIRING_WINDOW_MS = 300;

function readFloat(bytes: Uint8Array, offset = 0): number {
  if (bytes.length < offset + Float32Array.BYTES_PER_ELEMENT) return NaN;
  return createDataView(bytes).getFloat32(offset, LITTLE_ENDIAN);
}

function createReadings(slopeDistanceM: number, inclinationRad: number): InstrumentReading[] {
  if (!isValidDistance(slopeDistanceM)) return [];
  const inclinationDeg = convertToDegrees(inclinationRad);
  // The inclination is exactly 0 while the tilt display is off.
  const hasInclination = inclinationDeg !== 0 && isValidInclination(inclinationDeg);
  return [hasInclination ? { slopeDistanceM, inclinationDeg } : { slopeDistanceM }];
}

function subscribeToCombinedPacket(
  link: InstrumentLink,
  onReading: ReadingListener,
): Promise<void> {
  let lastCounter: number | undefined;
  return link.subscribe(COMBINED_UUID, (bytes) => {
    if (bytes.length !== COMBINED_PACKET_LENGTH) return;
    const counter = createDataView(bytes).getUint16(COMBINED_OFFSETS.counter, LITTLE_ENDIAN);
    if (counter === lastCounter) return;
    lastCounter = counter;
    const distanceM = readFloat(bytes, COMBINED_OFFSETS.distance);
    createReadings(distanceM, readFloat(bytes, COMBINED_OFFSETS.inclination)).forEach(onReading);
  });
}

async function subscribeToSeparateValues(
  link: InstrumentLink,
  onReading: ReadingListener,
): Promise<void> {
  const valuesByUuid = new Map<string, number>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  runOnAbort(link.signal, () => clearTimeout(timer));

  function emitPair(): void {
    const distanceM = valuesByUuid.get(DISTANCE_UUID) ?? NaN;
    const inclinationRad = valuesByUuid.get(INCLINATION_UUID) ?? NaN;
    valuesByUuid.clear();
    createReadings(distanceM, inclinationRad).forEach(onReading);
  }

  function subscribeToValue(uuid: string): Promise<void> {
    return link.subscribe(uuid, (bytes) => {
      if (valuesByUuid.size === 0) timer = setTimeout(emitPair, PAIRING_WINDOW_MS);
      valuesByUuid.set(uuid, readFloat(bytes));
    });
  }

  await subscribeToValue(DISTANCE_UUID);
  if (link.hasCharacteristic(INCLINATION_UUID)) await subscribeToValue(INCLINATION_UUID);
}

/**
 * Wraps `onReading` so that it flags readings while the display is not in metres, because sources
 * disagree on whether the distance then follows the display.
 */
async function watchDisplayUnit(
  link: InstrumentLink,
  onReading: ReadingListener,
): Promise<ReadingListener> {
  if (!link.hasCharacteristic(DISPLAY_UNIT_UUID)) return onReading;
  let isMetric = false;
  function updateUnit([lowByte, highByte]: Uint8Array): void {
    isMetric = lowByte <= MAX_METRIC_UNIT_CODE && highByte === 0;
  }
  updateUnit(await link.read(DISPLAY_UNIT_UUID));
  await link.subscribe(DISPLAY_UNIT_UUID, updateUnit);
  return (reading) => onReading(isMetric ? reading : { ...reading, isUnitUnconfirmed: true });
}

export const leicaDistoDriver: InstrumentDriver = {
  id: 'leicaDisto',
  modelName: 'Leica DISTO',
  setupHint: 'Switch its Bluetooth on, and its tilt display if it has one.',
  triggerHint: 'Press DIST.',
  accuracy: ACCURACIES.laserMeasure,
  matchesAdvertisement: ({ name, serviceUuids }) =>
    serviceUuids.includes(SERVICE_UUID) || /^DISTO/.test(name ?? ''),

  async startReadings(link, onReading) {
    const emitReading = await watchDisplayUnit(link, onReading);
    if (link.hasCharacteristic(COMBINED_UUID)) {
      await subscribeToCombinedPacket(link, emitReading);
      return ['distance', 'inclination'];
    }
    await subscribeToSeparateValues(link, emitReading);
    return link.hasCharacteristic(INCLINATION_UUID) ? ['distance', 'inclination'] : ['distance'];
  },
};
