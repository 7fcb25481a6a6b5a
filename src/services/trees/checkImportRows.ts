import { abbreviateCell, hasSurplusCells } from '@/domain/csv/cells';
import { unescapeFormula } from '@/domain/csv/formatCsv';
import type { TreeFields } from '@/domain/inventory/createTree';
import {
  type ColumnMapping,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '@/domain/inventory/importColumns';
import type { TreeTable } from '@/domain/inventory/parseTreeTable';
import { normaliseTag } from '@/domain/inventory/tags';
import { findTaxonByName, getGenus, type TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { Taxon } from '@/domain/records';
import type { Task } from '@/domain/task';

import { describeTreeFieldIssue, treeFieldsSchema } from './treeFieldsSchema';

export interface RefusedRow {
  rowNumber: number;
  tag: string;
  /** In the user's words. */
  reason: string;
}

export interface ImportPreview {
  acceptedTrees: TreeFields[];
  refusedRows: RefusedRow[];
}

export interface ImportOptions {
  mapping: ColumnMapping;
  existingTags: readonly string[];
  taxonIndex: TaxonIndex;
}

type RowText = Record<ImportField, string>;
type RowOutcome = { tree: TreeFields } | { reason: string };

/** What a UTF-8 decoder makes of an accented letter in another encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';
const ROWS_PER_YIELD = 200;

function readRowText(cells: readonly string[], mapping: ColumnMapping): RowText {
  const readCell = (columnIndex: number | undefined): string =>
    columnIndex === undefined ? '' : unescapeFormula((cells[columnIndex] ?? '').trim());
  return {
    tag: readCell(mapping.tag),
    lat: readCell(mapping.lat),
    lon: readCell(mapping.lon),
    speciesName: readCell(mapping.speciesName),
    scientificName: readCell(mapping.scientificName),
    siteName: readCell(mapping.siteName),
    notes: readCell(mapping.notes),
  };
}

function describeCell(rowText: RowText, field: ImportField): string {
  const text = rowText[field];
  if (text === '') return `${IMPORT_FIELD_LABELS[field]} is empty`;
  return `${IMPORT_FIELD_LABELS[field]} reads “${abbreviateCell(text)}”`;
}

/** A scientific name that is not in the table, such as a cultivar's, still gives its genus. */
function findRowTaxon(
  { speciesName, scientificName }: RowText,
  taxonIndex: TaxonIndex,
): Taxon | null {
  if (scientificName === '') return findTaxonByName(taxonIndex, speciesName);
  return (
    findTaxonByName(taxonIndex, scientificName) ??
    findTaxonByName(taxonIndex, getGenus(scientificName))
  );
}

function parseRow(rowText: RowText, taxonIndex: TaxonIndex): RowOutcome {
  const garbledField = IMPORT_FIELDS.find((name) => rowText[name].includes(REPLACEMENT_CHARACTER));
  if (garbledField) {
    return { reason: `${describeCell(rowText, garbledField)}. Save the file as “CSV UTF-8”.` };
  }

  const speciesName = rowText.speciesName || rowText.scientificName;
  const taxon = findRowTaxon(rowText, taxonIndex);
  const result = treeFieldsSchema.safeParse(
    { ...rowText, speciesName, taxonId: taxon?.id ?? null },
    { error: describeTreeFieldIssue },
  );
  if (result.success) return { tree: result.data };
  const [{ path, message }] = result.error.issues;
  return { reason: `${describeCell(rowText, path[0] as ImportField)}. ${message}.` };
}

/** Divides the rows of `table` into new trees and refused rows. It saves nothing. */
export function* checkImportRows(
  table: TreeTable,
  { mapping, existingTags, taxonIndex }: ImportOptions,
): Task<ImportPreview> {
  const preview: ImportPreview = { acceptedTrees: [], refusedRows: [] };
  const duplicateReasonsByTag = new Map(
    existingTags.map((tag) => [normaliseTag(tag), 'You already have a tree with this tag.']),
  );

  function checkRow(cells: readonly string[], rowText: RowText): RowOutcome {
    if (hasSurplusCells(cells, table.headers.length)) {
      return { reason: 'It has more cells than there are columns. Look for a stray separator.' };
    }
    const reason = duplicateReasonsByTag.get(normaliseTag(rowText.tag));
    return reason ? { reason } : parseRow(rowText, taxonIndex);
  }

  for (const [index, { rowNumber, cells }] of table.rows.entries()) {
    const rowText = readRowText(cells, mapping);
    const outcome = checkRow(cells, rowText);
    if ('tree' in outcome) {
      preview.acceptedTrees.push(outcome.tree);
      duplicateReasonsByTag.set(normaliseTag(rowText.tag), `Row ${rowNumber} has the same tag.`);
    } else {
      preview.refusedRows.push({ rowNumber, tag: rowText.tag, reason: outcome.reason });
    }
    if (index % ROWS_PER_YIELD === 0) yield index / table.rows.length;
  }
  return preview;
}
