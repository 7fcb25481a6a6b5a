import { median } from 'd3-array';

import type { InstrumentReading } from '@/domain/instruments/reading';

import type { ReadingListener } from './drivers/instrumentDriver';
import { waitUnlessAborted } from './abortSignals';

const SAMPLING_DURATION_MS = 5000;
const PROGRESS_STEP_COUNT = 25;
const MIN_SAMPLE_COUNT = 2;

/** Returns the median of five seconds of readings, or null if the sensor stays silent. */
export async function samplePressure(
  watchReadings: (listener: ReadingListener) => () => void,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<InstrumentReading | null> {
  const samples: InstrumentReading[] = [];
  const stopWatching = watchReadings((reading) => samples.push(reading));
  for (let stepCount = 1; stepCount <= PROGRESS_STEP_COUNT && !signal.aborted; stepCount += 1) {
    await waitUnlessAborted(SAMPLING_DURATION_MS / PROGRESS_STEP_COUNT, signal);
    onProgress(stepCount / PROGRESS_STEP_COUNT);
  }
  stopWatching();

  if (samples.length < MIN_SAMPLE_COUNT) return null;
  return {
    pressureHpa: median(samples, ({ pressureHpa }) => pressureHpa),
    temperatureC: median(samples, ({ temperatureC }) => temperatureC),
  };
}
