import AsyncStorage from '@react-native-async-storage/async-storage';

import { zTaxon } from '@/services/api/generated/zod.gen';

import bundledTaxa from './generated/taxa.json';
import { getBundledTaxonIndex, loadTaxonIndex, refreshTaxonIndex } from './taxonTable';

const REVISED_TAXON = { ...bundledTaxa[0], woodStrengthMPa: 20 };

function createApi(taxa: unknown) {
  return { fetchJson: jest.fn().mockResolvedValue(zTaxon.array().parse(taxa)) };
}

beforeEach(() => AsyncStorage.clear());

it('loads the bundled table before any refresh', async () => {
  expect(await loadTaxonIndex()).toBe(getBundledTaxonIndex());
});

it("keeps the server's revised table for offline use", async () => {
  await refreshTaxonIndex(createApi([REVISED_TAXON]));
  expect((await loadTaxonIndex()).taxaById.get(REVISED_TAXON.id)).toEqual(REVISED_TAXON);
});

it("stores no copy once the server's table equals the bundled one", async () => {
  await refreshTaxonIndex(createApi([REVISED_TAXON]));
  await refreshTaxonIndex(createApi(bundledTaxa));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
