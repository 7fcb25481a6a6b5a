import type { Advertisement } from '@/adapters/bluetooth/bluetoothAdapter';
import type { Accuracy } from '@/domain/instruments/accuracy';
import type { Capability, InstrumentReading } from '@/domain/instruments/reading';
import type { InstrumentLink } from '@/services/instruments/instrumentLink';

export type ReadingListener = (reading: InstrumentReading) => void;

export interface InstrumentDriver {
  /** Stored with the remembered instrument, so it must not change. */
  id: string;
  modelName: string;
  /** Tells the user how to make the instrument discoverable. */
  setupHint: string;
  /** Tells the user how to send a reading. */
  triggerHint: string;
  accuracy: Accuracy;
  matchesAdvertisement(advertisement: Advertisement): boolean;
  /** Starts the flow of readings, and returns what this particular device can measure. */
  startReadings(link: InstrumentLink, onReading: ReadingListener): Promise<Capability[]>;
}
