import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

/** Missing labels and low contrast. The other rules concern web pages, not phone screens. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'nested-interactive',
  'role-img-alt',
];

/** Writes `screenshots/<variant>/<name>.png` and checks that state's accessibility. */
export async function captureScreen(page: Page, name: string) {
  const path = `${test.info().project.metadata.outputDirectory}/${name}.png`;
  await page.screenshot({ path, style: '#dev-panel { display: none }' });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('#dev-panel')
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
