import { screen } from '@testing-library/react-native';

import { loadZeroOffsetDeg, saveZeroOffsetDeg } from '@/services/instruments/instrumentSettings';
import { pressButton } from '@/testing/controls';

import { ClinometerCalibrationScreen } from './ClinometerCalibrationScreen';
import { advanceTime, renderInField } from './testing/renderInField';

// The simulated phone reads the trunk base at 5.52° from downhill and −11.49° from uphill.
const CALIBRATION = <ClinometerCalibrationScreen route={{ params: { axis: 'edge' } }} />;

it('subtracts the stored offset from the displayed angle', async () => {
  await saveZeroOffsetDeg('edge', 2);
  await renderInField(CALIBRATION);

  await advanceTime(1000);

  expect(screen.getByText('3.5°')).toBeOnTheScreen();
});

it('replaces the stored offset with the mean of the two raw angles', async () => {
  await saveZeroOffsetDeg('edge', 2);
  const { setConditions } = await renderInField(CALIBRATION);

  for (const station of ['Downhill', 'Uphill'] as const) {
    await setConditions({ station });
    await pressButton('Capture angle');
  }

  expect(await loadZeroOffsetDeg('edge')).toBeCloseTo(-2.99);
});

it('takes no second angle until the phone has moved', async () => {
  await renderInField(CALIBRATION);
  await advanceTime(1000);

  await pressButton('Capture angle');

  expect(screen.getByRole('button', { name: 'Capture angle' })).toBeDisabled();
});
