export interface HapticsAdapter {
  /** A light tick, for a selection or an instrument reading. */
  playTick(): void;
  playSuccess(): void;
}
