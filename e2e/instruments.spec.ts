import { WHOLE_TREE_MEASURANDS } from '@/domain/instruments/routines/session';
import { SIMULATED_TREE } from '@dev/standIns/field/simulatedSite';

import { getButton, getField, pressDevControls } from './steps/controls';
import { connectInstrument, openNewMeasurements, restartAtMeasurements } from './steps/instruments';
import { getMeasurementField } from './steps/measurements';
import { expect, test } from './support/fixtures';

test('a range finder measures a whole tree on a slope to within 1%', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await connectInstrument(page, 'TruPulse 360i');

  await getButton(page, /^Measure whole tree/).click();
  await pressDevControls(page, 'Downhill', 'Base', 'Top', 'Crown base');
  await pressDevControls(page, 'West edge', 'East edge', 'South edge', 'North edge');
  await getButton(page, 'Use 4 values').click();

  for (const fieldName of WHOLE_TREE_MEASURANDS) {
    const valueM = Number(await getMeasurementField(page, fieldName).inputValue());
    expect(Math.abs(valueM / SIMULATED_TREE[fieldName] - 1), fieldName).toBeLessThan(0.01);
  }
});

test('a double tap adds a typed reading once', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await getButton(page, 'Measure Crown width, widest').click();
  await page.getByRole('radio', { name: 'Below' }).click();
  await getButton(page, 'Type reading').click();
  await expect(getButton(page, 'Add reading')).toBeInViewport({ ratio: 1 });
  await getField(page, 'Distance').fill('4.5');

  await getButton(page, 'Add reading').dblclick();

  await expect(getButton(page, 'Add reading')).toBeHidden();
  await expect(getButton(page, /^Redo /)).toHaveCount(1);
});

test('shots that were not yet used outlast a restart', async ({ page, account }) => {
  await openNewMeasurements(page, account);
  await connectInstrument(page, 'TruPulse 360i');
  await getButton(page, 'Measure Total height').click();
  await pressDevControls(page, 'Base', 'Top');

  await restartAtMeasurements(page);
  await getButton(page, 'Resume Total height').click();

  await expect(getButton(page, `Use ${SIMULATED_TREE.heightM} m`)).toBeVisible();
});
