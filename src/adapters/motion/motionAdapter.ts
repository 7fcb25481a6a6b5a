import type { GravityVector } from '@/domain/instruments/clinometer';

export interface MotionAdapter {
  isAvailable(): Promise<boolean>;
  /** Reports up to 20 samples a second. Returns a function that stops the reports. */
  watchGravity(listener: (gravity: GravityVector) => void): () => void;
}
