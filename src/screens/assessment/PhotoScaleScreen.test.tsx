import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { renderInField } from '@/screens/instruments/testing/renderInField';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { renderWithSession } from '@/testing/renderWithSession';
import type { DeviceName } from '@dev/standIns/field/simulatedDevices';

import { PhotoCaptureScreen } from './PhotoCaptureScreen';
import { PhotoScaleScreen } from './PhotoScaleScreen';

const ROUTE = { params: { scanId: randomUUID() } };
const ELEMENT = <PhotoScaleScreen route={ROUTE} />;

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

it('offers a distance that was shot on the camera screen before it was closed', async () => {
  const { session, shootTargets } = await renderInField(<PhotoCaptureScreen route={ROUTE} />, {
    deviceName: 'Leica DISTO',
  });
  await shootTargets('Base');
  await screen.unmountAsync();

  await renderWithSession(ELEMENT, { session });

  expect(await screen.findByLabelText('Distance to the bark')).toHaveDisplayValue(/^\d+/);
});
