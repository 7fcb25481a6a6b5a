import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { BluetoothProblem } from '@/components/instruments/BluetoothProblem';
import { NearbyInstruments } from '@/components/instruments/NearbyInstruments';
import { PhoneSensorList } from '@/components/instruments/PhoneSensorList';
import { RememberedInstrumentCard } from '@/components/instruments/RememberedInstrumentCard';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { useRangeFinder, useRangeFinderSource } from '@/hooks/useRangeFinder';
import { DRIVERS } from '@/services/instruments/drivers/driverTable';

const HELP_TITLE = 'Supported instruments';

export function InstrumentsScreen(): ReactElement {
  const navigation = useNavigation();
  const source = useRangeFinderSource();
  const state = useRangeFinder();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { bluetoothState, connectionStatus, instrument } = state;

  useEffect(() => {
    void source.requestAccess();
  }, [source]);

  return (
    <Screen
      footer={
        connectionStatus === 'connected' && <Button label="Done" onPress={navigation.goBack} />
      }
      header={
        <ScreenHeader
          title="Instruments"
          subtitle="Range finders and altimeters"
          action={{
            icon: 'help-circle-outline',
            label: HELP_TITLE,
            onPress: () => setIsHelpOpen(true),
          }}
        />
      }
    >
      {instrument && <RememberedInstrumentCard state={state} driver={instrument.driver} />}
      {bluetoothState === 'on' ? (
        <NearbyInstruments rememberedId={instrument?.deviceId} />
      ) : (
        <BluetoothProblem state={bluetoothState} />
      )}
      <PhoneSensorList />
      <Sheet title={HELP_TITLE} isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)}>
        <View>
          {DRIVERS.map(({ id, modelName, setupHint }) => (
            <ListRow key={id} icon="bluetooth" title={modelName} subtitle={setupHint} />
          ))}
          <ListRow
            icon="keyboard-outline"
            title="Any other instrument"
            subtitle="Type in its readings as you measure. They keep their source."
          />
        </View>
      </Sheet>
    </Screen>
  );
}
