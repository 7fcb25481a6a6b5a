import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { BluetoothState } from '@/adapters/bluetooth/bluetoothAdapter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useAdapters } from '@/hooks/useAdapters';

const PROBLEMS = {
  off: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message: 'Swipe down from the top of the screen and switch it on. The search starts by itself.',
  },
  denied: {
    icon: 'lock-outline',
    title: 'Bluetooth isn’t allowed',
    message: Platform.select({
      android: 'In Settings, allow Nearby devices for Windfirm. Before Android 12, allow Location.',
      default: 'Allow Bluetooth for Windfirm in the phone’s settings.',
    }),
  },
  unsupported: {
    icon: 'bluetooth-off',
    title: 'No Bluetooth',
    message: 'This phone has none, but you can type in what your instrument shows.',
  },
} as const;

export function BluetoothProblem({
  state,
}: {
  state: Exclude<BluetoothState, 'on'>;
}): ReactElement {
  const { deviceSettings } = useAdapters();
  return (
    <Card>
      {state === 'unknown' ? (
        <LoadingState message="Starting Bluetooth…" />
      ) : (
        <EmptyState {...PROBLEMS[state]} tone="monitor">
          {state === 'denied' && (
            <Button label="Open device settings" onPress={deviceSettings.openSettings} />
          )}
        </EmptyState>
      )}
    </Card>
  );
}
