import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTaxonIndex, type TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { Taxon } from '@/domain/records';
import type { ApiClient } from '@/services/api/apiClient';
import { zTaxon } from '@/services/api/generated/zod.gen';

import bundledTaxa from './generated/taxa.json';

/** Holds the server's table while it differs from the bundled one. It is not per user. */
const TAXA_KEY = 'device/taxa';

let bundledTaxonIndex: TaxonIndex | null = null;

/** Returns the table that ships with the app. It is indexed on first use, not at start-up. */
export function getBundledTaxonIndex(): TaxonIndex {
  bundledTaxonIndex ??= createTaxonIndex(bundledTaxa as Taxon[]);
  return bundledTaxonIndex;
}

/** Returns the table from the latest refresh, without a request. */
export async function loadTaxonIndex(): Promise<TaxonIndex> {
  const json = await AsyncStorage.getItem(TAXA_KEY);
  return json === null ? getBundledTaxonIndex() : createTaxonIndex(JSON.parse(json));
}

/** Downloads the server's whole table and keeps it for offline use. */
export async function refreshTaxonIndex(api: Pick<ApiClient, 'fetchJson'>): Promise<TaxonIndex> {
  const json = JSON.stringify(await api.fetchJson(zTaxon.array().min(1), { url: '/taxa' }));
  if (json === JSON.stringify(bundledTaxa)) await AsyncStorage.removeItem(TAXA_KEY);
  else await AsyncStorage.setItem(TAXA_KEY, json);
  return loadTaxonIndex();
}
