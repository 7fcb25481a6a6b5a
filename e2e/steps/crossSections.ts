import { expect, type Page } from '@playwright/test';

import { formatTomographyCsv } from '@/domain/tomography/testing/tomograms';
import type { VelocityPoint } from '@/domain/tomography/types';

import { getButton, getField, pickFile } from './controls';
import { openStep } from './wizard';

export async function openSectionForm(page: Page) {
  await getButton(page, /^Add (height|a cross-section)$/).click();
  await expect(getButton(page, 'Close')).toBeInViewport();
}

/** Opens the Cross-sections step from anywhere in the wizard and adds a circle. */
export async function addCircularSection(
  page: Page,
  { heightM, diameterCm }: { heightM: number; diameterCm: number },
) {
  await openStep(page, 'CrossSections');
  await openSectionForm(page);
  await getField(page, 'Height above ground').fill(String(heightM));
  await getField(page, 'Diameter').fill(String(diameterCm));
  await getButton(page, 'Add section').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Imports or replaces the file of the section that the Tomography step shows. */
export async function importTomographyFile(
  page: Page,
  content: VelocityPoint[] | string,
  fileName = 'lime-100cm.csv',
) {
  const text = typeof content === 'string' ? content : formatTomographyCsv(content);
  await pickFile(getButton(page, /^(Import tomography|Replace) file/), {
    name: fileName,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

/** Finds one figure of a StatCard, such as "Decayed area: 25%". */
export function getFigure(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name, exact: true });
}

/** Presses a handle of the polygon editor and moves it, without releasing it. */
export async function moveHandle(page: Page, handleNumber: number, [offsetX, offsetY]: number[]) {
  const handle = page.getByRole('radio', { name: `Point ${handleNumber},` });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
}

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: /^(Outline|Section|Tomogram) at/ });
}

/** Taps each offset from the centre of the polygon editor's canvas. */
export async function tapCanvas(page: Page, offsets: number[][]) {
  const canvas = getCanvas(page);
  await expect(getButton(page, 'Finish drawing')).toBeVisible();
  const { width, height } = (await canvas.boundingBox())!;
  for (const [offsetX, offsetY] of offsets) {
    await canvas.click({ position: { x: width / 2 + offsetX, y: height / 2 + offsetY } });
  }
}

export function getOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}
