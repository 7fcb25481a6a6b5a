import { expect, type Page } from '@playwright/test';

import { STEP_APPEARANCES } from '@/components/wizard/stepAppearance';
import type { WizardStep } from '@/domain/assessment/wizardProgress';

import { getButton } from './controls';

/** Opens the wizard from Tree Detail. */
export async function startAssessment(page: Page) {
  await getButton(page, /^(New|Continue) assessment$/).click();
  await expect(getButton(page, /^Continue with/)).toBeVisible();
}

/** Opens `step` from the wizard's overview or from another step. */
export async function openStep(page: Page, step: WizardStep) {
  const { title, tabLabel } = STEP_APPEARANCES[step];
  const tab = page.getByRole('tab', { name: tabLabel, exact: true });
  await getButton(page, new RegExp(`^${title},`))
    .or(tab)
    .click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}
