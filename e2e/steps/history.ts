import { expect, type Page } from '@playwright/test';

import type { Assessment, Tree } from '@/domain/records';
import { createTestTree } from '@/testing/records';

import type { Account } from '../support/fixtures';
import { getButton } from './controls';
import { signInWithRecords } from './demo';
import { openTree } from './trees';

/** Gives `account` one tree with `assessments`, signs in and opens its Tree Detail. */
export async function openTreeWithHistory(
  page: Page,
  account: Account,
  assessments: Assessment[],
  treeFields: Partial<Tree> = {},
) {
  const ownerId = account.user.id;
  const tree = createTestTree({ ownerId, ...treeFields });
  await signInWithRecords(page, account, {
    trees: [tree],
    assessments: assessments.map((assessment) => ({ ...assessment, ownerId, treeId: tree.id })),
    scans: [],
    files: new Map(),
  });
  await openTree(page, tree.tag);
  await expect(getButton(page, /^Assessment \d+,/)).toHaveCount(assessments.length);
}
