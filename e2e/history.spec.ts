import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { createTestCircle, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { answerDialog, getButton, getField, getVisibleText } from './steps/controls';
import { openTreeWithHistory } from './steps/history';
import { computeResult, finaliseResult } from './steps/result';
import { openStep, startAssessment } from './steps/wizard';
import { expect, test } from './support/fixtures';

function createHollowFinal(sequence: number, cavityRadiusM: number) {
  const section = createTestCrossSection({
    decayPolygons: [createTestCircle(cavityRadiusM)],
    decayMeasuredAt: TEST_TIMESTAMP,
  });
  return createTestFinalAssessment({ sequence, crossSections: [section] });
}

test('check 7: a re-evaluation opens prefilled and adds a chart point', async ({
  page,
  account,
}) => {
  await openTreeWithHistory(page, account, [createTestFinalAssessment({ heightM: 20 })]);

  await startAssessment(page);
  await expect(page.getByRole('heading', { name: 'Assessment 2' })).toBeVisible();
  await openStep(page, 'Measurements');
  await expect(getField(page, 'Total height')).toHaveValue('20');
  await computeResult(page);
  await finaliseResult(page);

  await expect(getButton(page, /^Chart point/)).toHaveCount(2);
});

test('Compare names decay as the cause of a drop', async ({ page, account }) => {
  await openTreeWithHistory(page, account, [
    createHollowFinal(1, 0.15),
    createHollowFinal(2, 0.24),
  ]);

  await getButton(page, 'Compare').click();

  await expect(getVisibleText(page, 'Most of the drop comes from decay at 1.0 m.')).toBeVisible();
  await expect(page.getByLabel('Decayed area: from 25% to 64%, +39 pts')).toBeVisible();
});

test('a discarded draft leaves the history', async ({ page, account }) => {
  await openTreeWithHistory(page, account, [createTestFinalAssessment()]);
  await startAssessment(page);

  await getButton(page, 'More').click();
  await getButton(page, 'Discard draft').click();
  await answerDialog(page, 'Discard');

  await expect(getButton(page, /^Assessment \d,/)).toHaveCount(1);
});
