import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAdapters } from '@/hooks/useAdapters';
import { usePressureSampling } from '@/hooks/usePressureSampling';
import type { ReadingListener } from '@/services/instruments/drivers/instrumentDriver';

interface PressureSamplerProps {
  isPhoneSensor: boolean;
  onReading: ReadingListener;
}

export function PressureSampler({ isPhoneSensor, onReading }: PressureSamplerProps): ReactElement {
  const { deviceSettings } = useAdapters();
  const { status, progress, restartSampling } = usePressureSampling(isPhoneSensor, onReading);

  switch (status) {
    case 'sampling':
      return (
        <EmptyState icon="gauge" title="Hold still" message="This takes five seconds.">
          <ProgressBar label="Reading the air pressure" progress={progress} />
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState
          icon="lock-outline"
          tone="monitor"
          title="The barometer isn’t allowed"
          message="Allow Motion & Fitness for Windfirm in Settings."
        >
          <Button label="Open device settings" onPress={deviceSettings.openSettings} />
          <Button label="Try again" variant="outline" onPress={restartSampling} />
        </EmptyState>
      );
    case 'silent':
      return (
        <EmptyState
          icon="gauge-empty"
          tone="monitor"
          title="The sensor didn’t answer"
          message="Keep Windfirm open, and a Bluetooth sensor close to the phone."
        >
          <Button label="Try again" onPress={restartSampling} />
        </EmptyState>
      );
  }
}
