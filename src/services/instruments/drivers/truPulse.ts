import { ACCURACIES } from '@/domain/instruments/accuracy';
import { createNmeaDecoder } from '@/domain/instruments/nmeaDecoder';
import type { InstrumentLink } from '@/services/instruments/instrumentLink';

import type { InstrumentDriver, ReadingListener } from './instrumentDriver';

const SENTENCE_UUID = '86210102-f831-4395-b29d-e70977d5bf94';

/** `SENTENCE_UUID` has a single source, so without it every characteristic is a candidate. */
function findCandidateUuids(link: InstrumentLink): string[] {
  if (link.hasCharacteristic(SENTENCE_UUID)) return [SENTENCE_UUID];
  return link.characteristics
    .filter(({ isSubscribable }) => isSubscribable)
    .map(({ uuid }) => uuid);
}

async function subscribeToSentences(
  link: InstrumentLink,
  onReading: ReadingListener,
): Promise<void> {
  const uuids = findCandidateUuids(link);
  const results = await Promise.allSettled(
    uuids.map((uuid) => {
      const decoder = createNmeaDecoder();
      return link.subscribe(uuid, (bytes) => decoder.decodeChunk(bytes).forEach(onReading));
    }),
  );
  if (!results.some(({ status }) => status === 'fulfilled')) {
    throw new Error(`No subscription succeeded among uuids [${uuids.join(', ')}]`);
  }
}

const SHARED_PROPERTIES = {
  setupHint: 'Set its Bluetooth menu to “bt bLE”, and its angles to degrees.',
  triggerHint: 'Press Fire.',
  accuracy: ACCURACIES.forestryLaser,
};

export const truPulse200iDriver: InstrumentDriver = {
  ...SHARED_PROPERTIES,
  id: 'truPulse200i',
  modelName: 'TruPulse 200i',
  matchesAdvertisement: ({ name }) => /^TP200i/i.test(name ?? ''),
  async startReadings(link, onReading) {
    // This model has no compass, so its azimuth field is a placeholder.
    await subscribeToSentences(link, (reading) => onReading({ ...reading, azimuthDeg: undefined }));
    return ['distance', 'inclination', 'height'];
  },
};

export const truPulse360iDriver: InstrumentDriver = {
  ...SHARED_PROPERTIES,
  id: 'truPulse360i',
  modelName: 'TruPulse 360i',
  matchesAdvertisement: ({ name }) => /^TP360i/i.test(name ?? ''),
  async startReadings(link, onReading) {
    await subscribeToSentences(link, onReading);
    return ['distance', 'inclination', 'azimuth', 'height'];
  },
};
