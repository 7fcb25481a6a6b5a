import type { Priority, TreeStatus } from '@/domain/records';
import { TREE_STATUS_LABELS } from '@/domain/treeStatus';
import type { TreeSummary } from '@/domain/treeSummary';

import { getSearchKey, normaliseSearchText } from './searchText';
import { findTaxonById, type TaxonIndex, type TreeSpecies } from './taxonIndex';

/** A null or false criterion matches every tree. */
export interface TreeFilter {
  searchText: string;
  status: TreeStatus | null;
  siteName: string | null;
  priority: Priority | null;
  hasOpenDraft: boolean;
  isInspectionDue: boolean;
}

export const EMPTY_TREE_FILTER: TreeFilter = {
  searchText: '',
  status: null,
  siteName: null,
  priority: null,
  hasOpenDraft: false,
  isInspectionDue: false,
};

const PRIORITY_CRITERIA: Record<Priority, string> = {
  urgent: 'Urgent',
  routine: 'Routine',
  none: 'No priority',
};

/** A tree with its text normalised once, so that a keystroke only compares strings. */
export interface SearchableTree {
  tree: TreeSummary;
  tagText: string;
  speciesText: string;
}

function getSpeciesText(taxonIndex: TaxonIndex, tree: TreeSpecies): string {
  const taxon = findTaxonById(taxonIndex, tree.taxonId);
  const otherNames = taxon ? [taxon.scientificName, ...taxon.commonNames] : [];
  return normaliseSearchText([tree.speciesName, ...otherNames].join(' '));
}

export function createSearchableTrees(
  trees: readonly TreeSummary[],
  taxonIndex: TaxonIndex,
): SearchableTree[] {
  const speciesTextCache = new Map<string, string>();
  return trees.map((tree) => {
    const cacheKey = `${tree.taxonId}:${tree.speciesName}`;
    const speciesText = speciesTextCache.get(cacheKey) ?? getSpeciesText(taxonIndex, tree);
    speciesTextCache.set(cacheKey, speciesText);
    return { tree, tagText: getSearchKey(tree.tag), speciesText };
  });
}

/** Whether the next inspection is on or before `today`, an ISO 8601 date. */
export function isInspectionDue(tree: TreeSummary, today: string): boolean {
  return tree.nextInspectionOn !== null && tree.nextInspectionOn <= today;
}

function matchesCriteria(tree: TreeSummary, filter: TreeFilter, today: string): boolean {
  return (
    (filter.status === null || tree.status === filter.status) &&
    (filter.siteName === null || tree.siteName === filter.siteName) &&
    (filter.priority === null || tree.priority === filter.priority) &&
    (!filter.hasOpenDraft || tree.hasOpenDraft) &&
    (!filter.isInspectionDue || isInspectionDue(tree, today))
  );
}

/** Returns the trees that match `filter`, in their given order. */
export function filterTrees(
  searchableTrees: readonly SearchableTree[],
  filter: TreeFilter,
  today: string,
): TreeSummary[] {
  const tagQuery = getSearchKey(filter.searchText);
  const speciesWords = normaliseSearchText(filter.searchText).split(' ');
  const matchesSearch = ({ tagText, speciesText }: SearchableTree): boolean =>
    tagText.includes(tagQuery) || speciesWords.every((word) => speciesText.includes(word));

  return searchableTrees
    .filter((entry) => matchesCriteria(entry.tree, filter, today) && matchesSearch(entry))
    .map((entry) => entry.tree);
}

/** Names the criteria in use other than search and status, which have controls of their own. */
export function describeExtraCriteria(filter: TreeFilter): string[] {
  return [
    filter.siteName,
    filter.priority && PRIORITY_CRITERIA[filter.priority],
    filter.isInspectionDue ? 'Inspection due' : null,
    filter.hasOpenDraft ? 'Open draft' : null,
  ].filter((criterion) => criterion !== null);
}

/** Names every criterion in use. */
export function describeCriteria(filter: TreeFilter): string[] {
  const searchText = filter.searchText.trim();
  return [
    searchText === '' ? null : `“${searchText}”`,
    filter.status && TREE_STATUS_LABELS[filter.status],
    ...describeExtraCriteria(filter),
  ].filter((criterion) => criterion !== null);
}
