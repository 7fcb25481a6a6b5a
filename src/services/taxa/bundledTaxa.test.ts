import { findTaxonByName } from '@/domain/inventory/taxonIndex';
import { searchTaxa } from '@/domain/inventory/taxonSearch';
import { getDefaultWoodStrength } from '@/domain/inventory/woodStrength';

import { getBundledTaxonIndex } from './taxonTable';

const taxonIndex = getBundledTaxonIndex();

function getStrength(speciesName: string) {
  return getDefaultWoodStrength(taxonIndex, { speciesName, taxonId: null });
}

it('suggests only Tilia first for "lime"', () => {
  const genera = searchTaxa(taxonIndex, 'lime', 5).map(
    ({ taxon }) => taxon.scientificName.split(' ')[0],
  );
  expect(genera).toEqual(Array(5).fill('Tilia'));
});

it('finds every taxon by its scientific name, which trees.csv relies on', () => {
  const unfoundTaxa = [...taxonIndex.taxaById.values()].filter(
    (taxon) => findTaxonByName(taxonIndex, taxon.scientificName) !== taxon,
  );
  expect(unfoundTaxa).toEqual([]);
});

it("gives English oak 0.82 of Lavers' 27.6 MPa", () => {
  expect(getStrength('english oak').woodStrengthMPa).toBeCloseTo(0.82 * 27.6, 1);
});

it("gives an unlisted species the same strength as the server's row for its genus", () => {
  expect(getStrength('Tilia henryana')).toEqual(getStrength('Tilia sp.'));
});

it("gives unknown text the same fallback as the server's unmeasured species", () => {
  expect(getStrength('Unknown conifer')).toEqual(getStrength('Ginkgo biloba'));
});
