import { ACCURACIES } from '@/domain/instruments/accuracy';
import { createBoschDecoder } from '@/domain/instruments/boschDecoder';

import type { InstrumentDriver } from './instrumentDriver';

const SERVICE_UUID = '02a6c0d0-0451-4000-b000-fb3210111989';
const DATA_UUID = '02a6c0d1-0451-4000-b000-fb3210111989';
const ENABLE_AUTO_SYNC_COMMAND = Uint8Array.of(0xc0, 0x55, 0x02, 0x01, 0x00, 0x1a);

export const boschGlmDriver: InstrumentDriver = {
  id: 'boschGlm',
  modelName: 'Bosch GLM',
  setupHint: 'Switch its Bluetooth on and choose single distance.',
  triggerHint: 'Press the measure button.',
  accuracy: ACCURACIES.laserMeasure,
  // The GLM 50-27 advertises no name.
  matchesAdvertisement: ({ name, serviceUuids }) =>
    serviceUuids.includes(SERVICE_UUID) || /\bGLM/.test(name ?? ''),

  async startReadings(link, onReading) {
    const decoder = createBoschDecoder();
    await link.subscribe(DATA_UUID, (bytes) => decoder.decodeChunk(bytes).forEach(onReading));
    await link.write(DATA_UUID, ENABLE_AUTO_SYNC_COMMAND);
    return ['distance'];
  },
};
