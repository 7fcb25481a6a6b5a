import { createTestCrossSection } from '@/testing/records';

import { signIn } from '../steps/accounts';
import { answerDialog, getButton, getField, getVisibleText } from '../steps/controls';
import { computeResult, finaliseResult } from '../steps/result';
import { createDraftRecords, openDraftRecords } from '../steps/sectionDrafts';
import { openTree } from '../steps/trees';
import { startAssessment } from '../steps/wizard';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('a draft with its health and notices', async ({ page, account }) => {
  const records = createDraftRecords([createTestCrossSection()]);
  records.trees[0].speciesName = 'Weeping purple-leaved European beech, grafted form';
  await openDraftRecords(page, account, records);
  await captureScreen(page, 'wizard-ready');

  await getButton(page, 'More').click();
  await expect(getButton(page, 'Discard draft')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'wizard-menu');
  await getButton(page, 'Discard draft').click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await captureScreen(page, 'wizard-discard');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^Health,/).click();
  await captureScreen(page, 'health-empty');
  await page.getByRole('checkbox', { name: 'Root decay' }).click();
  await page.getByRole('checkbox', { name: 'Weak fork' }).click();
  await captureScreen(page, 'health-priority-prompt');
  await getButton(page, 'Other date').click();
  await page.locator('input[type=date]').scrollIntoViewIfNeeded();
  await captureScreen(page, 'health-other-date');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await getField(page, 'Notes').fill('Bracket at the base');
  await getButton(page, 'Done').click();
  await getVisibleText(page, 'Take the steps in any order.').scrollIntoViewIfNeeded();
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'wizard-not-saved');
});

test('a draft that is finalised on another device', async ({ page, secondPage, account }) => {
  const records = createDraftRecords([createTestCrossSection()]);
  await openDraftRecords(page, account, records);

  await signIn(secondPage, account);
  await openTree(secondPage, records.trees[0].tag);
  await startAssessment(secondPage);
  await computeResult(secondPage);
  await finaliseResult(secondPage);

  await expect(getVisibleText(page, /^This assessment is final/)).toBeVisible();
  await expect(getVisibleText(page, 'Ready to finalise')).toBeHidden();
  await captureScreen(page, 'wizard-final');
});

test('a draft whose tree is deleted on another device', async ({ page, secondPage, account }) => {
  const records = createDraftRecords([]);
  await openDraftRecords(page, account, records);

  await signIn(secondPage, account);
  await openTree(secondPage, records.trees[0].tag);
  await getButton(secondPage, 'More').click();
  await getButton(secondPage, /^Delete tree/).click();
  await answerDialog(secondPage, 'Delete');

  await expect(getVisibleText(page, 'This tree was deleted on another device')).toBeVisible();
  await captureScreen(page, 'wizard-tree-deleted');
});
