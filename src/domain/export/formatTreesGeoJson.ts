import { createTreeColumns } from '@/domain/inventory/formatTreesCsv';
import type { TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { TreeSummary } from '@/domain/treeSummary';

/** Returns an RFC 7946 point layer whose properties are the columns of trees.csv. */
export function formatTreesGeoJson(trees: readonly TreeSummary[], taxonIndex: TaxonIndex): string {
  const columns = createTreeColumns(taxonIndex);
  const features = trees.map((tree) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [tree.lon, tree.lat] },
    properties: Object.fromEntries(columns.map((column) => [column.header, column.getValue(tree)])),
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}
