import { min } from 'd3-array';

import type { Taxon } from '@/domain/records';

import {
  findTreeTaxon,
  getGenus,
  listTaxaByName,
  type TaxonIndex,
  type TreeSpecies,
} from './taxonIndex';

export type DefaultWoodStrength = Pick<Taxon, 'woodStrengthMPa' | 'woodStrengthBasis'>;

const FALLBACK_WOOD_STRENGTH: DefaultWoodStrength = {
  woodStrengthMPa: 14,
  woodStrengthBasis: 'fallback',
};

/** A genus with an optional epithet and cultivar, such as "Acer x freemanii 'Autumn Blaze'". */
const BOTANICAL_NAME_PATTERN = /^[a-z]+( (x |× ?)?[a-z-]+\.?)?( ['‘].+['’])?$/i;

/** Returns the one genus that `speciesName` can belong to, or null. */
function findNamedGenus(taxonIndex: TaxonIndex, speciesName: string): string | null {
  const taxa = listTaxaByName(taxonIndex, speciesName);
  const genera = [...new Set(taxa.map((taxon) => getGenus(taxon.scientificName)))];
  if (genera.length > 0) return genera.length === 1 ? genera[0] : null;
  return BOTANICAL_NAME_PATTERN.test(speciesName.trim()) ? getGenus(speciesName) : null;
}

/** Returns the strength of the tree's taxon, else the lowest in its genus, else the fallback. */
export function getDefaultWoodStrength(
  taxonIndex: TaxonIndex,
  tree: TreeSpecies,
): DefaultWoodStrength {
  const taxon = findTreeTaxon(taxonIndex, tree);
  if (taxon) {
    return { woodStrengthMPa: taxon.woodStrengthMPa, woodStrengthBasis: taxon.woodStrengthBasis };
  }

  const genus = findNamedGenus(taxonIndex, tree.speciesName);
  if (genus === null) return FALLBACK_WOOD_STRENGTH;
  const lowestStrengthMPa = min(taxonIndex.taxaByGenus.get(genus) ?? [], (relative) =>
    relative.woodStrengthBasis === 'fallback' ? undefined : relative.woodStrengthMPa,
  );
  if (lowestStrengthMPa === undefined) return FALLBACK_WOOD_STRENGTH;
  return { woodStrengthMPa: lowestStrengthMPa, woodStrengthBasis: 'genus' };
}
