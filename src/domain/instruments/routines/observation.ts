import type { Accuracy } from '@/domain/instruments/accuracy';
import type { InstrumentReading } from '@/domain/instruments/reading';

/** A reading that a routine has accepted, with its origin. */
export interface Observation {
  reading: InstrumentReading;
  takenAt: string;
  accuracy: Accuracy;
  instrumentName: string;
  /** Whether a connected range finder sent it. */
  isFromLaser: boolean;
}
