import { expect, type Page } from '@playwright/test';

import type { Assessment } from '@/domain/records';

import type { Account } from '../support/fixtures';
import { answerDialog, getButton } from './controls';
import { openTreeWithHistory } from './history';
import { openStep, startAssessment } from './wizard';

/** Gives `account` a tree T-001 with `draft`, signs in and opens the wizard's overview. */
export async function openDraft(page: Page, account: Account, draft: Assessment) {
  await openTreeWithHistory(page, account, [draft]);
  await startAssessment(page);
}

export async function readSafetyFactor(page: Page) {
  const label = await page
    .getByRole('img', { name: /^Safety factor [\d,.]+$/ })
    .getAttribute('aria-label');
  return Number(label?.replace(/[^\d.]/g, ''));
}

/** Opens the Result step, presses Compute and returns the factor. Back then leads to the overview. */
export async function computeResult(page: Page) {
  await openStep(page, 'Result');
  await getButton(page, 'Compute').click();
  return readSafetyFactor(page);
}

/** Finalises the computed result, which returns to Tree Detail. */
export async function finaliseResult(page: Page) {
  await getButton(page, 'Finalise').click();
  await answerDialog(page, 'Finalise');
  await expect(getButton(page, 'New assessment')).toBeVisible();
}
