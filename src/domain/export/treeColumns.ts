import type { CsvColumn } from '@/domain/csv/formatCsv';
import { formatCalendarDate } from '@/domain/dates';
import { findTaxonById, type TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { TreeSummary } from '@/domain/treeSummary';

/** Returns the columns of trees.csv. An import reads those from `tag` to `notes`. */
export function createTreeColumns(taxonIndex: TaxonIndex): CsvColumn<TreeSummary>[] {
  return [
    { header: 'tag', getValue: (tree) => tree.tag },
    { header: 'species', getValue: (tree) => tree.speciesName },
    {
      header: 'scientific_name',
      getValue: (tree) => findTaxonById(taxonIndex, tree.taxonId)?.scientificName ?? null,
    },
    { header: 'latitude_deg', getValue: (tree) => tree.lat },
    { header: 'longitude_deg', getValue: (tree) => tree.lon },
    { header: 'site', getValue: (tree) => tree.siteName },
    { header: 'notes', getValue: (tree) => tree.notes },
    { header: 'status', getValue: (tree) => tree.status },
    { header: 'safety_factor', getValue: (tree) => tree.latestSafetyFactor },
    {
      header: 'last_assessed_on',
      getValue: (tree) => tree.lastAssessedAt && formatCalendarDate(new Date(tree.lastAssessedAt)),
    },
    { header: 'priority', getValue: (tree) => tree.priority },
    { header: 'next_inspection_on', getValue: (tree) => tree.nextInspectionOn },
    { header: 'tree_id', getValue: (tree) => tree.id },
  ];
}
