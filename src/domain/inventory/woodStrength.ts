import { min } from 'd3-array';

import type { Taxon } from '@/domain/records';

import { normaliseSearchText } from './searchText';
import {
  findTreeTaxon,
  getGenus,
  listTaxaByName,
  type TaxonIndex,
  type TreeSpecies,
} from './taxonIndex';

export type DefaultWoodStrength = Pick<Taxon, 'woodStrengthMPa' | 'woodStrengthBasis'>;

const FALLBACK_WOOD_STRENGTH_MPA = 14;

/** A genus with an optional epithet, variety and cultivar: "Acer x freemanii 'Autumn Blaze'". */
const BOTANICAL_NAME_PATTERN =
  /^[a-z]+( (x |× ?)?[a-z-]+\.?)?( (subsp|ssp|var|f)\.? [a-z-]+)?( ['‘].+['’])?$/i;
/** The import writes an unlisted scientific name in brackets after the common name. */
const BRACKETED_NAME_PATTERN = /\((.+)\)$/;

function listGeneraByName(taxonIndex: TaxonIndex, name: string): string[] {
  const taxa = listTaxaByName(taxonIndex, name);
  return [...new Set(taxa.map((taxon) => getGenus(taxon.scientificName)))];
}

/** Returns the one genus that `speciesName` can belong to, or null. */
function findNamedGenus(taxonIndex: TaxonIndex, speciesName: string): string | null {
  const genera = listGeneraByName(taxonIndex, speciesName);
  if (genera.length > 0) return genera.length === 1 ? genera[0] : null;
  const botanicalName = BRACKETED_NAME_PATTERN.exec(speciesName)?.[1] ?? speciesName;
  return BOTANICAL_NAME_PATTERN.test(botanicalName) ? getGenus(botanicalName) : null;
}

function findLowestStrengthMPa(taxonIndex: TaxonIndex, genus: string): number | undefined {
  return min(taxonIndex.taxaByGenus.get(genus) ?? [], (taxon) =>
    taxon.woodStrengthBasis === 'fallback' ? undefined : taxon.woodStrengthMPa,
  );
}

/** Poplar, willow and lime are weaker than the fallback, so a name that mentions one lowers it. */
function getFallbackStrengthMPa(taxonIndex: TaxonIndex, speciesName: string): number {
  const words = normaliseSearchText(speciesName).split(' ');
  const strengthsMPa = [speciesName, ...words]
    .flatMap((name) => [name, ...listGeneraByName(taxonIndex, name)])
    .flatMap((genus) => findLowestStrengthMPa(taxonIndex, genus) ?? []);
  return Math.min(FALLBACK_WOOD_STRENGTH_MPA, ...strengthsMPa);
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

  const genus = findNamedGenus(taxonIndex, tree.speciesName.trim());
  const genusStrengthMPa = genus && findLowestStrengthMPa(taxonIndex, genus);
  if (genusStrengthMPa) return { woodStrengthMPa: genusStrengthMPa, woodStrengthBasis: 'genus' };
  return {
    woodStrengthMPa: getFallbackStrengthMPa(taxonIndex, tree.speciesName),
    woodStrengthBasis: 'fallback',
  };
}
