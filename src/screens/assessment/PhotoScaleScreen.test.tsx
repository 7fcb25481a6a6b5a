import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { renderInField } from '@/screens/instruments/testing/renderInField';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import type { DeviceName } from '@dev/standIns/field/simulatedDevices';

import { PhotoScaleScreen } from './PhotoScaleScreen';

const ELEMENT = <PhotoScaleScreen route={{ params: { scanId: randomUUID() } }} />;

async function shootDistance(deviceName: DeviceName) {
  const { shootTargets } = await renderInField(ELEMENT, { deviceName });
  await pressControl('radio', 'Range finder');
  await shootTargets('Base');
  return screen.getByLabelText('Distance to the bark');
}

it('refuses a girth typed in metres', async () => {
  await renderInField(ELEMENT);

  await enterText('Girth', '2.23');
  await pressButton('Build the model');

  expect(screen.getByText('Enter a girth from 20 cm to 2,000 cm')).toBeVisible();
});

it('takes the distance from a laser measure', async () => {
  expect(await shootDistance('Leica DISTO')).toHaveDisplayValue(/^\d+/);
});

it('takes no distance from a forestry laser, which is too coarse for a scale', async () => {
  expect(await shootDistance('TruPulse 360i')).toHaveDisplayValue('');
  expect(screen.getByText(/Tape the girth instead/)).toBeOnTheScreen();
});
