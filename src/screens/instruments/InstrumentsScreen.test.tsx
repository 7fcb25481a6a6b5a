import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/controls';

import { InstrumentsScreen } from './InstrumentsScreen';
import { advanceTime, renderInField } from './testing/renderInField';

it('shows a test shot from a newly connected instrument', async () => {
  const { shootTargets } = await renderInField(<InstrumentsScreen />);

  await pressButton('Connect TruPulse 360i');
  await shootTargets('Top');

  expect(screen.getByText('40.7 m at 42.5° · bearing 0.0°')).toBeOnTheScreen();
});

it('opens the device settings when the permission is denied', async () => {
  const { adapters } = await renderInField(<InstrumentsScreen />, { bluetoothState: 'denied' });

  await pressButton('Open device settings');

  expect(adapters.deviceSettings.openSettings).toHaveBeenCalled();
});

it('starts the search when Bluetooth is switched on', async () => {
  const { setConditions } = await renderInField(<InstrumentsScreen />, { bluetoothState: 'off' });

  await setConditions({ bluetoothState: 'on' });

  expect(screen.getByLabelText('Connect TruPulse 360i')).toBeOnTheScreen();
});

it('reports an empty search after 10 s', async () => {
  await renderInField(<InstrumentsScreen />, { isDeviceOff: true });

  await advanceTime(10_000);

  expect(screen.getByText('No instruments found')).toBeOnTheScreen();
});

it('offers a forgotten instrument for connection again', async () => {
  await renderInField(<InstrumentsScreen />, { deviceName: 'Bosch GLM' });

  await pressButton('Forget Bosch GLM');
  await pressButton('Forget');

  expect(await screen.findByLabelText('Connect Bosch GLM')).toBeOnTheScreen();
});
