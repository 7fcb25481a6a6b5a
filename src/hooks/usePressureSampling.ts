import { useEffect, useEffectEvent, useState } from 'react';

import type { InstrumentReading } from '@/domain/instruments/reading';
import type { ReadingListener } from '@/services/instruments/drivers/instrumentDriver';
import { samplePressure } from '@/services/instruments/samplePressure';

import { useAdapters } from './useAdapters';
import { useRangeFinderSource } from './useRangeFinder';

type Failure = 'denied' | 'silent';
type Outcome = InstrumentReading | Failure;

interface PressureSampling {
  status: 'sampling' | Failure;
  progress: number;
  restartSampling(): void;
}

/** Takes one averaged pressure reading, starting when the component mounts. */
export function usePressureSampling(
  isPhoneSensor: boolean,
  onReading: ReadingListener,
): PressureSampling {
  const { barometer } = useAdapters();
  const source = useRangeFinderSource();
  const [status, setStatus] = useState<PressureSampling['status']>('sampling');
  const [progress, setProgress] = useState(0);

  function watchReadings(listener: ReadingListener): () => void {
    return isPhoneSensor
      ? barometer.watchPressure((pressureHpa) => listener({ pressureHpa }))
      : source.watchReadings(listener);
  }

  const takeReading = useEffectEvent(async (signal: AbortSignal): Promise<Outcome> => {
    if (isPhoneSensor && !(await barometer.requestPermission())) return 'denied';
    return (await samplePressure(watchReadings, signal, setProgress)) ?? 'silent';
  });

  const reportOutcome = useEffectEvent((outcome: Outcome) => {
    if (typeof outcome === 'string') setStatus(outcome);
    else onReading(outcome);
  });

  useEffect(() => {
    if (status !== 'sampling') return;
    const controller = new AbortController();
    void takeReading(controller.signal).then((outcome) => {
      if (!controller.signal.aborted) reportOutcome(outcome);
    });
    return () => controller.abort();
  }, [status]);

  return { status, progress, restartSampling: () => setStatus('sampling') };
}
