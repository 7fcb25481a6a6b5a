import { createTestAssessment } from '@/testing/records';

import { signIn } from './steps/accounts';
import { getButton, getField, navigateBack } from './steps/controls';
import { addCircularSection } from './steps/crossSections';
import { enterMeasurements } from './steps/measurements';
import { computeResult, finaliseResult, openDraft } from './steps/result';
import { addTree, getTreeCard } from './steps/trees';
import { openStep, startAssessment } from './steps/wizard';
import { expect, test } from './support/fixtures';

/** Scales the test tree's safety factor from 6.71 to 1.2. */
const MONITOR_WOOD_STRENGTH_MPA = 7.2;

test('check 4: the safety factor of a circular trunk is within 1% of the formula', async ({
  page,
  account,
}) => {
  const windLoadN = 0.5 * 1.226 * 25 ** 2 * 0.25 * (Math.PI / 4) * 10 * (20 - 6);
  const momentNm = windLoadN * (6 + (20 - 6) / 2 - 1);
  const expectedFactor = (40e6 * (Math.PI / 4) * 0.3 ** 3) / momentNm;
  await signIn(page, account);
  await addTree(page, { tag: 'T-001' });
  await startAssessment(page);

  await enterMeasurements(page, { heightM: 20, crownBaseM: 6, crownWidthXM: 10 });
  await addCircularSection(page, { heightM: 1, diameterCm: 60 });
  await openStep(page, 'SiteAndWind');
  await getField(page, 'Design wind speed').fill('25');
  await page.getByRole('radio', { name: /^Open,/ }).click();
  await getField(page, 'Wood strength').fill('40');
  const safetyFactor = await computeResult(page);

  expect(Math.abs(safetyFactor / expectedFactor - 1)).toBeLessThan(0.01);
});

test('check 6: finalising a safety factor of 1.2 makes the tree Monitor', async ({
  page,
  account,
}) => {
  await openDraft(
    page,
    account,
    createTestAssessment({ woodStrengthMPa: MONITOR_WOOD_STRENGTH_MPA }),
  );
  expect(await computeResult(page)).toBe(1.2);

  await finaliseResult(page);
  await navigateBack(page);

  await expect(getTreeCard(page, 'T-001')).toContainText('Monitor');
});

test('check 10: a crown base above the height shows a field error and disables Compute', async ({
  page,
  account,
}) => {
  await openDraft(page, account, createTestAssessment());

  await enterMeasurements(page, { heightM: 20, crownBaseM: 25 });

  await expect(page.getByRole('alert')).toContainText('Crown base must be less than the height');
  await openStep(page, 'Result');
  await expect(getButton(page, 'Compute')).toBeDisabled();
});

test('a result that is kept as a draft leaves the tree unassessed', async ({ page, account }) => {
  await openDraft(page, account, createTestAssessment());
  await computeResult(page);

  await getButton(page, 'Keep as draft').click();
  await expect(getButton(page, 'Continue assessment')).toBeVisible();
  await navigateBack(page);

  await expect(getTreeCard(page, 'T-001')).toContainText('Unassessed');
});
