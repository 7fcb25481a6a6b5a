import { createTestComputedAssessment } from '@/domain/assessment/testing/assessments';

import { getButton } from './steps/controls';
import { getFigure } from './steps/crossSections';
import { readSafetyFactor, openDraft } from './steps/result';
import { openStep } from './steps/wizard';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, account }) => {
  await openDraft(page, account, createTestComputedAssessment({ safetyFactor: 1.2 }));
  await openStep(page, 'Result');
  await getButton(page, /^About 1.5 if reduced by 1.3 m/).click();
});

test('the factor follows the slider while it is dragged', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Crown reduction' });
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 5 });

  // At 40% the area is 0.6² and the lever arm 9.2 m instead of 12 m: 1.2 / 0.36 × 12 / 9.2.
  await expect(getFigure(page, 'After pruning: 4.34, Stable')).toBeVisible();
});

test('a saved recommendation appears on the result without changing its factor', async ({
  page,
}) => {
  await getButton(page, 'Reduce more').click();
  await getButton(page, 'Add as recommendation').click();

  await expect(getButton(page, /^10% crown reduction recommended/)).toContainText(
    '1.4 m off the height and 1.0 m off the width',
  );
  expect(await readSafetyFactor(page)).toBe(1.2);
});
