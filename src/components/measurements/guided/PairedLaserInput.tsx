import { type ReactElement, useState } from 'react';

import { AngleReadout } from '@/components/instruments/AngleReadout';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/theme';
import { isSteadyAt } from '@/domain/instruments/clinometer';
import { useClinometer } from '@/hooks/useClinometer';
import { useInstrumentReadings } from '@/hooks/useInstrumentReadings';
import type { ReadingListener } from '@/services/instruments/drivers/instrumentDriver';

/** Completes each of the laser's distances with the inclination of the phone's long edge. */
export function PairedLaserInput({ onReading }: { onReading: ReadingListener }): ReactElement {
  const angle = useClinometer('edge');
  const [wasUnsteady, setWasUnsteady] = useState(false);

  useInstrumentReadings((reading) => {
    const isSteady = angle !== null && isSteadyAt(angle, Date.now());
    setWasUnsteady(!isSteady);
    if (isSteady) onReading({ ...reading, inclinationDeg: angle.inclinationDeg });
  });

  return (
    <>
      {wasUnsteady && (
        <Banner
          message="The phone was moving"
          detail="Hold both still with the screen on, and fire again."
        />
      )}
      <Card variant="dark">
        <AngleReadout reading={angle} />
        <AppText variant="caption" color={colors.textMutedOnPrimary}>
          The phone gives the angle. Hold the laser along its long edge, pointing the same way as
          its top.
        </AppText>
      </Card>
    </>
  );
}
