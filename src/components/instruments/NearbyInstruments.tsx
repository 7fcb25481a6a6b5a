import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useInstrumentScan } from '@/hooks/useInstrumentScan';
import { useRangeFinderSource } from '@/hooks/useRangeFinder';
import type { DiscoveredInstrument } from '@/services/instruments/scanForInstruments';

const MIN_STRONG_SIGNAL_DBM = -70;
const SEARCH_ADVICE = 'Switch the instrument on, keep it close and disconnect it from other apps.';
const ANDROID_ADVICE = 'Before Android 12, Location must be on too.';

function describeInstrument({ advertisedName, rssiDbm }: DiscoveredInstrument): string {
  const signal = rssiDbm >= MIN_STRONG_SIGNAL_DBM ? 'Close by' : 'Weak signal';
  return [advertisedName, signal].filter(Boolean).join(' · ');
}

/** Searches for instruments other than the remembered one, and connects the chosen one. */
export function NearbyInstruments({ rememberedId }: { rememberedId?: string }): ReactElement {
  const source = useRangeFinderSource();
  const { status, instruments, restartScan, stopScan } = useInstrumentScan();
  const connection = useMutation({
    // A running scan makes connection attempts fail on some Android phones.
    onMutate: stopScan,
    mutationFn: (instrument: DiscoveredInstrument) => source.connectInstrument(instrument),
  });
  const others = instruments.filter(({ deviceId }) => deviceId !== rememberedId);
  const isScanning = status === 'scanning';

  if (!isScanning && others.length === 0 && rememberedId === undefined) {
    return (
      <Card>
        <EmptyState
          icon="radar"
          title={status === 'failed' ? 'The search couldn’t start' : 'No instruments found'}
          message={Platform.OS === 'android' ? `${SEARCH_ADVICE} ${ANDROID_ADVICE}` : SEARCH_ADVICE}
        >
          <Button label="Search again" icon="refresh" onPress={restartScan} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <>
      <GroupHeading title="Nearby" variant="muted" />
      {connection.data === false && (
        <Banner
          tone="critical"
          message={`Couldn’t connect to the ${connection.variables.driver.modelName}`}
          detail="Wake it, disconnect it from other apps and try again."
        />
      )}
      <ListCard>
        {others.map((instrument) => (
          <ListRow
            key={instrument.deviceId}
            icon="bluetooth"
            title={instrument.driver.modelName}
            subtitle={describeInstrument(instrument)}
            trailing={
              connection.isPending && connection.variables === instrument ? (
                <ActivityIndicator aria-label="Connecting" color={colors.primary} />
              ) : (
                <TextButton
                  label="Connect"
                  accessibilityLabel={`Connect ${instrument.driver.modelName}`}
                  onPress={() => connection.mutate(instrument)}
                />
              )
            }
          />
        ))}
        {isScanning ? (
          <ListRow
            icon="radar"
            tone="unassessed"
            title="Searching…"
            subtitle="Keep the instrument on and close"
            trailing={<ActivityIndicator aria-label="Searching" color={colors.primary} />}
          />
        ) : (
          <ListRow icon="refresh" tone="unassessed" title="Search again" onPress={restartScan} />
        )}
      </ListCard>
    </>
  );
}
