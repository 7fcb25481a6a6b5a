import { formatCsv, formatCsvRows } from '@/domain/csv/formatCsv';
import type { TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { TreeSummary } from '@/domain/treeSummary';
import type { UnitFormatter } from '@/domain/units';

import { type AssessmentRow, createAssessmentColumns } from './assessmentColumns';
import { createSectionColumns, listSectionRows } from './sectionColumns';
import { createTreeColumns } from './treeColumns';

interface ExportTables {
  addTree(tree: TreeSummary, assessments: readonly AssessmentRow[]): void;
  files: { path: string; getText(): string }[];
}

/** Collects the three CSV files and the RFC 7946 point layer of an export, one tree at a time. */
export function createExportTables(taxonIndex: TaxonIndex, units: UnitFormatter): ExportTables {
  const treeColumns = createTreeColumns(taxonIndex);
  const assessmentColumns = createAssessmentColumns(units);
  const sectionColumns = createSectionColumns(units);
  const treeLines = [formatCsv(treeColumns, [])];
  const assessmentLines = [formatCsv(assessmentColumns, [])];
  const sectionLines = [formatCsv(sectionColumns, [])];
  const featureTexts: string[] = [];

  function formatFeature(tree: TreeSummary): string {
    const properties = treeColumns.map((column) => [column.header, column.getValue(tree)]);
    return JSON.stringify({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [tree.lon, tree.lat] },
      properties: Object.fromEntries(properties),
    });
  }

  return {
    addTree(tree, assessments) {
      treeLines.push(formatCsvRows(treeColumns, [tree]));
      assessmentLines.push(formatCsvRows(assessmentColumns, assessments));
      sectionLines.push(formatCsvRows(sectionColumns, assessments.flatMap(listSectionRows)));
      featureTexts.push(formatFeature(tree));
    },
    files: [
      { path: 'trees.csv', getText: () => treeLines.join('') },
      { path: 'assessments.csv', getText: () => assessmentLines.join('') },
      { path: 'cross-sections.csv', getText: () => sectionLines.join('') },
      {
        path: 'trees.geojson',
        getText: () => `{"type":"FeatureCollection","features":[${featureTexts.join()}]}`,
      },
    ],
  };
}
