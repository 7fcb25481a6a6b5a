import { createTaxonIndex, type TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { Taxon } from '@/domain/records';

import bundledTaxa from './generated/taxa.json';

let bundledTaxonIndex: TaxonIndex | null = null;

/** Returns the table that ships with the app. It is indexed on first use, not at start-up. */
export function getBundledTaxonIndex(): TaxonIndex {
  bundledTaxonIndex ??= createTaxonIndex(bundledTaxa as Taxon[]);
  return bundledTaxonIndex;
}
