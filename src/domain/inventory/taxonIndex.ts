import { group, index } from 'd3-array';

import type { Taxon, Tree } from '@/domain/records';

import { normaliseSearchText } from './searchText';

export type TreeSpecies = Pick<Tree, 'speciesName' | 'taxonId'>;

/** One scientific or common name of a taxon. */
export interface TaxonName {
  taxon: Taxon;
  name: string;
  normalisedName: string;
  isScientific: boolean;
}

export interface TaxonIndex {
  names: readonly TaxonName[];
  namesByNormalisedName: ReadonlyMap<string, TaxonName[]>;
  taxaById: ReadonlyMap<number, Taxon>;
  taxaByGenus: ReadonlyMap<string, Taxon[]>;
}

/** Drops the hybrid sign and "sp.", which people write in several ways or leave out. */
function normaliseTaxonName(name: string): string {
  return normaliseSearchText(name)
    .replace(/(^| )x /, '$1')
    .replace(/ spp?$/, '');
}

export function getGenus(scientificName: string): string {
  return normaliseTaxonName(scientificName).split(' ')[0];
}

function listTaxonNames(taxon: Taxon): TaxonName[] {
  return [...taxon.commonNames, taxon.scientificName].map((name) => ({
    taxon,
    name,
    normalisedName: normaliseTaxonName(name),
    isScientific: name === taxon.scientificName,
  }));
}

export function createTaxonIndex(taxa: readonly Taxon[]): TaxonIndex {
  const names = taxa.flatMap(listTaxonNames);
  return {
    names,
    namesByNormalisedName: group(names, (name) => name.normalisedName),
    taxaById: index(taxa, (taxon) => taxon.id),
    taxaByGenus: group(taxa, (taxon) => getGenus(taxon.scientificName)),
  };
}

/** Returns every taxon called exactly `name`. A scientific name overrides common names. */
export function listTaxaByName(taxonIndex: TaxonIndex, name: string): Taxon[] {
  const matches = taxonIndex.namesByNormalisedName.get(normaliseTaxonName(name)) ?? [];
  const scientificMatches = matches.filter((match) => match.isScientific);
  const bestMatches = scientificMatches.length > 0 ? scientificMatches : matches;
  return [...new Set(bestMatches.map((match) => match.taxon))];
}

/** Returns the taxon called exactly `name`, or null when there is none or more than one. */
export function findTaxonByName(taxonIndex: TaxonIndex, name: string): Taxon | null {
  const taxa = listTaxaByName(taxonIndex, name);
  return taxa.length === 1 ? taxa[0] : null;
}

export function findTaxonById(taxonIndex: TaxonIndex, taxonId: number | null): Taxon | null {
  return taxonId === null ? null : (taxonIndex.taxaById.get(taxonId) ?? null);
}

/** Returns the taxon that the user picked, or else the one that `speciesName` names. */
export function findTreeTaxon(taxonIndex: TaxonIndex, tree: TreeSpecies): Taxon | null {
  return findTaxonById(taxonIndex, tree.taxonId) ?? findTaxonByName(taxonIndex, tree.speciesName);
}
