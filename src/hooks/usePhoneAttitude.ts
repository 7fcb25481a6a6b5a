import { useEffect, useState } from 'react';

import { computePhoneAttitude, type PhoneAttitude } from '@/domain/capture/photoSet';
import type { GravityVector } from '@/domain/instruments/clinometer';

import { useAdapters } from './useAdapters';

const AVERAGED_SAMPLE_COUNT = 6;

/** Returns how the phone is held, or null until its sensor has reported. */
export function usePhoneAttitude(): PhoneAttitude | null {
  const { motion } = useAdapters();
  const [samples, setSamples] = useState<GravityVector[]>([]);
  useEffect(
    () =>
      motion.watchGravity((sample) =>
        setSamples((earlier) => [...earlier, sample].slice(-AVERAGED_SAMPLE_COUNT)),
      ),
    [motion],
  );
  return computePhoneAttitude(samples);
}
