import type { InstrumentReading } from '@/domain/instruments/reading';
import { computeMedian } from '@/domain/statistics';

import { waitUnlessAborted } from './abortSignals';
import type { ReadingListener } from './drivers/instrumentDriver';

const SAMPLING_DURATION_MS = 5000;
const PROGRESS_INTERVAL_MS = 200;
const MIN_SAMPLE_COUNT = 2;

/** Returns the median of five seconds of readings, or null if the sensor stays silent. */
export async function samplePressure(
  watchReadings: (listener: ReadingListener) => () => void,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<InstrumentReading | null> {
  const samples: InstrumentReading[] = [];
  const stopWatching = watchReadings((reading) => samples.push(reading));
  const startMs = Date.now();
  const progressTimer = setInterval(
    () => onProgress((Date.now() - startMs) / SAMPLING_DURATION_MS),
    PROGRESS_INTERVAL_MS,
  );
  await waitUnlessAborted(SAMPLING_DURATION_MS, signal);
  clearInterval(progressTimer);
  stopWatching();

  if (samples.length < MIN_SAMPLE_COUNT) return null;
  return {
    pressureHpa: computeMedian(samples.map(({ pressureHpa }) => pressureHpa)),
    temperatureC: computeMedian(samples.map(({ temperatureC }) => temperatureC)),
  };
}
