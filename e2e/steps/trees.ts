import { expect, type Page } from '@playwright/test';

import { getButton, getField, pickFile } from './controls';

interface TreeEntry {
  tag: string;
  /** A name from the species table brings its wood strength. */
  species?: string;
}

export function getTreeCard(page: Page, tag: string) {
  return getButton(page, new RegExp(`^${tag},`));
}

export function getTreePin(page: Page, tag: string) {
  return getButton(page, new RegExp(`^Pin ${tag},`));
}

/** Opens the tree form from the list or the map, and fills it in at the simulated position. */
export async function fillTreeForm(page: Page, { tag, species }: TreeEntry) {
  await getButton(page, 'Add tree').click();
  await getField(page, 'Tag').fill(tag);
  if (species) await getField(page, 'Species').fill(species);
  await expect(getField(page, 'Longitude')).not.toBeEmpty();
}

/** Adds a tree from the list or the map, and ends on its Tree Detail. */
export async function addTree(page: Page, entry: TreeEntry) {
  await fillTreeForm(page, entry);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'New assessment')).toBeVisible();
}

/** Opens a Tree Detail from the list. It searches first, because only visible cards are mounted. */
export async function openTree(page: Page, tag: string) {
  await getField(page, 'Search tag or species').fill(tag);
  await getTreeCard(page, tag).click();
}

/** Picks a CSV file made of `lines` on the import screen. */
export async function chooseTreeList(page: Page, lines: string[]) {
  await pickFile(getButton(page, /^Choose (a CSV|another) file$/), {
    name: 'Winter survey.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
