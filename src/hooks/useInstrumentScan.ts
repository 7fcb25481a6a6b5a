import { useEffect, useState } from 'react';

import {
  type DiscoveredInstrument,
  scanForInstruments,
} from '@/services/instruments/scanForInstruments';

import { useAdapters } from './useAdapters';

interface InstrumentScan {
  status: 'scanning' | 'finished' | 'failed';
  instruments: DiscoveredInstrument[];
  restartScan(): void;
  stopScan(): void;
}

/** Scans from the moment the component mounts. Bluetooth must be on. */
export function useInstrumentScan(): InstrumentScan {
  const { bluetooth } = useAdapters();
  const [status, setStatus] = useState<InstrumentScan['status']>('scanning');
  const [instruments, setInstruments] = useState<DiscoveredInstrument[]>([]);

  useEffect(() => {
    if (status !== 'scanning') return;
    const controller = new AbortController();
    const finishScan = (outcome: InstrumentScan['status']): void => {
      if (!controller.signal.aborted) setStatus(outcome);
    };
    scanForInstruments(bluetooth, controller.signal, setInstruments).then(
      () => finishScan('finished'),
      () => finishScan('failed'),
    );
    return () => controller.abort();
  }, [bluetooth, status]);

  function restartScan(): void {
    setInstruments([]);
    setStatus('scanning');
  }

  return { status, instruments, restartScan, stopScan: () => setStatus('finished') };
}
