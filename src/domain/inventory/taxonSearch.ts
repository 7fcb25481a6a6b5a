import { groups, sort } from 'd3-array';

import { normaliseSearchText } from './searchText';
import type { TaxonIndex, TaxonName } from './taxonIndex';

/** Words of a botanical name that the index leaves out. */
const UNINDEXED_WORDS = ['x', 'sp', 'spp'];

/** Returns 0 for the whole name, 1 for whole words, 2 for the start of a word and 3 otherwise. */
function getMatchRank({ normalisedName }: TaxonName, query: string): number {
  if (normalisedName === query) return 0;
  const paddedName = ` ${normalisedName} `;
  if (paddedName.includes(` ${query} `)) return 1;
  return paddedName.includes(` ${query}`) ? 2 : 3;
}

/** Returns the best-matching name of up to `limit` taxa that contain every word of `searchText`. */
export function searchTaxa(taxonIndex: TaxonIndex, searchText: string, limit: number): TaxonName[] {
  const words = normaliseSearchText(searchText)
    .split(' ')
    .filter((word, index) => index === 0 || !UNINDEXED_WORDS.includes(word));
  const query = words.join(' ');
  if (query === '') return [];

  // The sort is stable, and the table lists the widely planted species first.
  const matches = sort(
    taxonIndex.names.filter((name) => words.every((word) => name.normalisedName.includes(word))),
    (name) => getMatchRank(name, query),
  );
  return groups(matches, (name) => name.taxon.id)
    .slice(0, limit)
    .map(([, taxonNames]) => taxonNames[0]);
}
