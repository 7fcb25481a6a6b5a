import type { FileChooser, Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Finds text on the current screen only: the screens beneath it stay mounted but hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function navigateBack(page: Page) {
  await getButton(page, 'Back').click();
}

export async function answerDialog(page: Page, buttonName: string) {
  await getButton(page.getByRole('alertdialog'), buttonName).click();
}

/** Presses `button` and answers the document picker that it opens with `file`. */
export async function pickFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(file);
}

/** Opens the dev panel, presses the controls with the given labels in order, and closes it. */
export async function pressDevControls(page: Page, ...labels: string[]) {
  await getButton(page, 'Dev panel').click();
  for (const label of labels) {
    await page.locator('#dev-panel').getByLabel(label, { exact: true }).click();
  }
  await getButton(page, 'Dev panel').click();
}
