import { useQuery } from '@tanstack/react-query';

import type { TaxonIndex } from '@/domain/inventory/taxonIndex';
import {
  getBundledTaxonIndex,
  loadTaxonIndex,
  refreshTaxonIndex,
} from '@/services/taxa/taxonTable';

import { useSession } from './useSession';

/** Each query succeeds once in a session. A failed one runs again when the next screen mounts. */
const QUERY_OPTIONS = { staleTime: Infinity, gcTime: Infinity, structuralSharing: false };

/** Returns the newest species table at hand. It never waits for the server. */
export function useTaxonIndex(): TaxonIndex {
  const { api } = useSession();
  const { data: serverIndex } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['taxa', 'server'],
    queryFn: () => refreshTaxonIndex(api),
  });
  const { data: storedIndex } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['taxa', 'stored'],
    queryFn: loadTaxonIndex,
    placeholderData: getBundledTaxonIndex,
  });
  return serverIndex ?? storedIndex ?? getBundledTaxonIndex();
}
