import { searchTaxa } from './taxonSearch';
import { TEST_TAXON_INDEX } from './testing/testTaxa';

function searchNames(searchText: string, limit = 5) {
  return searchTaxa(TEST_TAXON_INDEX, searchText, limit).map((match) => match.name);
}

it('finds Tilia by "lime", in the order of the table', () => {
  expect(searchNames('lime')).toEqual(['Small-leaved lime', 'Common lime']);
});

it('finds a scientific name by the start of each word', () => {
  expect(searchNames('til cor')).toEqual(['Tilia cordata']);
});

it('finds a hybrid whose sign is typed', () => {
  expect(searchNames('Tilia x eur')).toEqual(['Tilia x europaea']);
});

it('ranks a match inside a word last', () => {
  expect(searchNames('oak').at(-1)).toBe('Sheoak');
});

it('lists a taxon once when several of its names match', () => {
  expect(searchNames('lea')).toHaveLength(1);
});

it('returns at most limit taxa', () => {
  expect(searchNames('tilia', 2)).toHaveLength(2);
});

it('returns nothing for blank text', () => {
  expect(searchNames('  ')).toEqual([]);
});
