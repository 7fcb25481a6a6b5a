import { createTestTreeSummary } from './testing/createTestTreeSummary';
import { SMALL_LEAVED_LIME_ID, TEST_TAXON_INDEX } from './testing/testTaxa';
import {
  createSearchableTrees,
  EMPTY_TREE_FILTER,
  filterTrees,
  type TreeFilter,
} from './treeFilter';

const TODAY = '2027-01-09';
const TREES = [
  createTestTreeSummary({
    tag: 'T-014',
    taxonId: SMALL_LEAVED_LIME_ID,
    status: 'monitor',
    nextInspectionOn: TODAY,
  }),
  createTestTreeSummary({
    tag: 'T-031',
    speciesName: 'Horse chestnut',
    siteName: 'Station Road',
    status: 'critical',
    priority: 'urgent',
    nextInspectionOn: '2026-12-31',
  }),
  createTestTreeSummary({
    tag: 'G7',
    speciesName: 'Érable',
    hasOpenDraft: true,
    nextInspectionOn: '2027-01-10',
  }),
];

function filterTags(filter: Partial<TreeFilter>) {
  const searchableTrees = createSearchableTrees(TREES, TEST_TAXON_INDEX);
  const trees = filterTrees(searchableTrees, { ...EMPTY_TREE_FILTER, ...filter }, TODAY);
  return trees.map((tree) => tree.tag);
}

it('returns every tree for the empty filter', () => {
  expect(filterTags({})).toEqual(['T-014', 'T-031', 'G7']);
});

it.each([
  ['part of a tag', '31', 'T-031'],
  ['a tag without its separator', ' t014', 'T-014'],
  ['species words in any order', 'chestnut horse', 'T-031'],
  ['a species without its accent', 'erable', 'G7'],
  ['the scientific name of a picked species', 'tilia', 'T-014'],
])('searches by %s', (_, searchText, expectedTag) => {
  expect(filterTags({ searchText })).toEqual([expectedTag]);
});

it.each<[Partial<TreeFilter>, string[]]>([
  [{ status: 'monitor' }, ['T-014']],
  [{ siteName: 'Abbey Park' }, ['T-014', 'G7']],
  [{ priority: 'urgent' }, ['T-031']],
  [{ hasOpenDraft: true }, ['G7']],
])('filters by %j', (filter, expectedTags) => {
  expect(filterTags(filter)).toEqual(expectedTags);
});

it('counts an inspection as due on its day and after it', () => {
  expect(filterTags({ isInspectionDue: true })).toEqual(['T-014', 'T-031']);
});

it('requires every criterion to match', () => {
  expect(filterTags({ siteName: 'Abbey Park', isInspectionDue: true })).toEqual(['T-014']);
});
