import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import type { FieldSimulator } from '@dev/standIns/field/fieldSimulator';
import { SIMULATED_DEVICES } from '@dev/standIns/field/simulatedDevices';
import { STATIONS, TARGETS } from '@dev/standIns/field/simulatedSite';

import { DevSection } from './DevSection';

const BLUETOOTH_FAULTS = [
  { state: 'off', label: 'Bluetooth off' },
  { state: 'denied', label: 'Bluetooth denied' },
  { state: 'unsupported', label: 'No Bluetooth' },
] as const;

const FLAGS = [
  { name: 'isDeviceOff', label: 'Instrument off' },
  { name: 'isDisplayInFeet', label: 'Display in feet' },
  { name: 'isCameraDenied', label: 'Camera denied' },
  { name: 'isBarometerDenied', label: 'Barometer denied' },
  { name: 'areSensorsMissing', label: 'No sensors' },
  { name: 'isHandShaking', label: 'Shaky hand' },
] as const;

function getKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

export function InstrumentSections({ simulator }: { simulator: FieldSimulator }): ReactElement {
  const conditions = useStore(simulator.conditions);
  const { setState } = simulator.conditions;
  const { bluetooth } = simulator.adapters;

  return (
    <>
      <DevSection title="Aim and fire">
        {getKeys(TARGETS).map((target) => (
          <Chip
            key={target}
            role="button"
            label={target}
            isSelected={conditions.target === target}
            onPress={() => {
              setState({ target });
              bluetooth.fireShot();
            }}
          />
        ))}
        <Chip role="button" label="Miss" onPress={() => bluetooth.fireShot('miss')} />
        <Chip role="button" label="Send height" onPress={() => bluetooth.fireShot('height')} />
      </DevSection>
      <DevSection title="Stand">
        {getKeys(STATIONS).map((station) => (
          <Chip
            key={station}
            label={station}
            isSelected={conditions.station === station}
            onPress={() => setState({ station })}
          />
        ))}
      </DevSection>
      <DevSection title="Instrument in range">
        {getKeys(SIMULATED_DEVICES).map((deviceName) => (
          <Chip
            key={deviceName}
            label={deviceName}
            isSelected={conditions.deviceName === deviceName}
            onPress={() => setState({ deviceName })}
          />
        ))}
      </DevSection>
      <DevSection title="Instrument and sensor faults">
        <Chip role="button" label="Drop the link" onPress={() => bluetooth.dropLink()} />
        {BLUETOOTH_FAULTS.map(({ state, label }) => (
          <Chip
            key={state}
            role="checkbox"
            label={label}
            isSelected={conditions.bluetoothState === state}
            onPress={() =>
              setState({ bluetoothState: conditions.bluetoothState === state ? 'on' : state })
            }
          />
        ))}
        {FLAGS.map(({ name, label }) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            isSelected={conditions[name]}
            onPress={() => setState({ [name]: !conditions[name] })}
          />
        ))}
      </DevSection>
    </>
  );
}
