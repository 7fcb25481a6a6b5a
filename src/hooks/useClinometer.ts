import { useEffect, useState } from 'react';

import {
  appendSample,
  type ClinometerReading,
  computeInclinationDeg,
  type InclinationSample,
  type SightAxis,
  summariseSamples,
} from '@/domain/instruments/clinometer';

import { useAdapters } from './useAdapters';
import { useZeroOffset } from './useZeroOffset';

/** Returns the calibrated inclination of `axis`, or null until the sensor has reported. */
export function useClinometer(axis: SightAxis): ClinometerReading | null {
  const { motion } = useAdapters();
  const { offsetDeg } = useZeroOffset(axis);
  const [samples, setSamples] = useState<InclinationSample[]>([]);

  useEffect(
    () =>
      motion.watchGravity((gravity) => {
        const sample = { inclinationDeg: computeInclinationDeg(gravity, axis), timeMs: Date.now() };
        setSamples((previous) => appendSample(previous, sample));
      }),
    [motion, axis],
  );

  const reading = summariseSamples(samples);
  return reading && { ...reading, inclinationDeg: reading.inclinationDeg - (offsetDeg ?? 0) };
}
