const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps devices from retrying together after an outage. */
export function computeBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
