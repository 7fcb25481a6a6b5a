import { findTaxonById } from '@/domain/inventory/taxonIndex';
import type { Taxon } from '@/domain/records';

import { useTaxonIndex } from './useTaxonIndex';

export function useTaxon(taxonId: number | null): Taxon | null {
  return findTaxonById(useTaxonIndex(), taxonId);
}
