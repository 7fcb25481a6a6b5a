import type { TaxonIndex } from '@/domain/inventory/taxonIndex';
import { getBundledTaxonIndex } from '@/services/taxa/taxonTable';

export function useTaxonIndex(): TaxonIndex {
  return getBundledTaxonIndex();
}
