import { ACCURACIES } from '@/domain/instruments/accuracy';
import { createNmeaDecoder } from '@/domain/instruments/nmeaDecoder';
import {
  type InstrumentReading,
  isValidAzimuth,
  isValidDistance,
  isValidInclination,
} from '@/domain/instruments/reading';

import type { InstrumentDriver } from './instrumentDriver';

const SERVICE_UUID = '9e000000-f685-4ea5-b58a-85287cb04965';
const COMPACT_PACKET_UUID = '9e010000-f685-4ea5-b58a-85287cb04965';
const SENTENCE_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

const COMPACT_FIELD_COUNT = 5;
/** Right-aligned fields of four characters, of which the first may have lost its padding. */
const FIXED_WIDTH_PATTERN = /^(.{1,4})(.{4})(.{4})(.{4})(.{4})$/;
const INTEGER_PATTERN = /^ *-?\d+$/;

function splitCompactFields(text: string): string[] {
  if (text.includes('\t')) return text.trim().split('\t');
  return FIXED_WIDTH_PATTERN.exec(text)?.slice(1) ?? [];
}

/** Decodes one notification of five integers in tenths. It has no checksum and no units. */
function decodeCompactPacket(bytes: Uint8Array): InstrumentReading[] {
  const fields = splitCompactFields(String.fromCharCode(...bytes));
  if (fields.length !== COMPACT_FIELD_COUNT) return [];
  if (!fields.every((field) => INTEGER_PATTERN.test(field))) return [];

  const values = fields.map((field) => Number(field) / 10);
  const [horizontalDistanceM, slopeDistanceM, heightM, inclinationDeg, azimuthDeg] = values;
  const isValid =
    isValidDistance(horizontalDistanceM) &&
    isValidInclination(inclinationDeg) &&
    isValidAzimuth(azimuthDeg);
  const reading = { horizontalDistanceM, slopeDistanceM, heightM, inclinationDeg, azimuthDeg };
  return isValid ? [{ ...reading, isUnitUnconfirmed: true }] : [];
}

export const haglofGeoDriver: InstrumentDriver = {
  id: 'haglofGeo',
  modelName: 'Vertex Laser Geo',
  setupHint: 'Switch its Bluetooth on and ENABLE MEM off.',
  triggerHint: 'Measure, then press SEND.',
  accuracy: ACCURACIES.forestryLaser,
  matchesAdvertisement: ({ name, serviceUuids }) =>
    serviceUuids.includes(SERVICE_UUID) || /^VLGEO/.test(name ?? ''),

  // Both characteristics report every shot, so only one is subscribed.
  async startReadings(link, onReading) {
    if (link.hasCharacteristic(SENTENCE_UUID)) {
      const decoder = createNmeaDecoder();
      await link.subscribe(SENTENCE_UUID, (bytes) => decoder.decodeChunk(bytes).forEach(onReading));
    } else {
      await link.subscribe(COMPACT_PACKET_UUID, (bytes) =>
        decodeCompactPacket(bytes).forEach(onReading),
      );
    }
    return ['distance', 'inclination', 'azimuth', 'height'];
  },
};
