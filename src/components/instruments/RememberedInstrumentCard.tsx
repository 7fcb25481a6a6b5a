import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { InstrumentReading } from '@/domain/instruments/reading';
import { describeShot } from '@/domain/measurements/describeMeasurement';
import { useAdapters } from '@/hooks/useAdapters';
import { useFeedback } from '@/hooks/useFeedback';
import { useInstrumentReadings } from '@/hooks/useInstrumentReadings';
import { useRangeFinderSource } from '@/hooks/useRangeFinder';
import { useUnits } from '@/hooks/useUnits';
import type { InstrumentDriver } from '@/services/instruments/drivers/instrumentDriver';
import type { RangeFinderState } from '@/services/instruments/rangeFinderSource';

import { InstrumentStatusRow } from './InstrumentStatusRow';

function TestShotRow({ triggerHint }: { triggerHint: string }): ReactElement {
  const units = useUnits();
  const { haptics } = useAdapters();
  const [reading, setReading] = useState<InstrumentReading | null>(null);

  useInstrumentReadings((received) => {
    setReading(received);
    // A pressure sensor reports every second without being asked.
    if (received.pressureHpa === undefined) haptics.playTick();
  });

  return reading ? (
    <ListRow
      icon="check"
      title={describeShot(reading, units)}
      subtitle="Does it match the display?"
    />
  ) : (
    <ListRow
      icon="target"
      tone="monitor"
      title="Take a test shot"
      subtitle={`${triggerHint} Nothing is saved.`}
    />
  );
}

interface RememberedInstrumentCardProps {
  state: RangeFinderState;
  driver: InstrumentDriver;
}

export function RememberedInstrumentCard({
  state,
  driver,
}: RememberedInstrumentCardProps): ReactElement {
  const source = useRangeFinderSource();
  const { requestConfirmation } = useFeedback();
  const isConnected = state.connectionStatus === 'connected';

  async function forgetInstrument(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Forget the ${driver.modelName}?`,
      message: 'It will no longer connect by itself. Your measurements are kept.',
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) await source.forgetInstrument();
  }

  return (
    <>
      <ListCard>
        <InstrumentStatusRow
          state={state}
          action={{
            label: 'Forget',
            accessibilityLabel: `Forget ${driver.modelName}`,
            onPress: () => void forgetInstrument(),
          }}
        />
        {isConnected && <TestShotRow triggerHint={driver.triggerHint} />}
      </ListCard>
      {!isConnected && state.bluetoothState === 'on' && (
        <Banner
          icon="sync"
          message="Wake the instrument and keep it close"
          detail="Most switch off when idle. Windfirm reconnects by itself."
        />
      )}
    </>
  );
}
