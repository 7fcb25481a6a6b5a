import { createTaxonIndex } from '@/domain/inventory/taxonIndex';
import type { Taxon } from '@/domain/records';

type TaxonRow = [number, string, string[], number, Taxon['woodStrengthBasis']];

export const SMALL_LEAVED_LIME_ID = 1;
export const CASUARINA_GENUS_ID = 9;

const TAXON_ROWS: TaxonRow[] = [
  [SMALL_LEAVED_LIME_ID, 'Tilia cordata', ['Small-leaved lime', 'Littleleaf linden'], 12, 'genus'],
  [2, 'Tilia x europaea', ['Common lime'], 21, 'species'],
  [3, 'Tilia americana', ['Basswood'], 12, 'species'],
  [4, 'Quercus robur', ['English oak', 'Oak'], 23, 'species'],
  [5, 'Quercus rubra', ['Red oak', 'Oak'], 19, 'species'],
  [6, 'Acer pseudoplatanus', ['Sycamore'], 22, 'species'],
  [7, 'Platanus occidentalis', ['Sycamore'], 16, 'species'],
  [8, 'Ginkgo biloba', ['Maidenhair tree'], 14, 'fallback'],
  [CASUARINA_GENUS_ID, 'Casuarina sp.', ['Sheoak'], 14, 'fallback'],
];

/** A small table whose strengths are round numbers, not measurements. */
export const TEST_TAXON_INDEX = createTaxonIndex(
  TAXON_ROWS.map(([id, scientificName, commonNames, woodStrengthMPa, woodStrengthBasis]) => ({
    id,
    scientificName,
    commonNames,
    woodStrengthMPa,
    woodStrengthBasis,
  })),
);
