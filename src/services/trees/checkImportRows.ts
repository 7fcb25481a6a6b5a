import { abbreviateCell, hasSurplusCells } from '@/domain/csv/cells';
import { unescapeFormula } from '@/domain/csv/formatCsv';
import { parseCoordinate } from '@/domain/inventory/coordinates';
import type { TreeFields } from '@/domain/inventory/createTree';
import {
  type ColumnMapping,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '@/domain/inventory/importColumns';
import { REPLACEMENT_CHARACTER, type TreeTable } from '@/domain/inventory/parseTreeTable';
import { normaliseTag } from '@/domain/inventory/tags';
import { findTaxonByName, getGenus, type TaxonIndex } from '@/domain/inventory/taxonIndex';
import type { Task } from '@/domain/task';

import { CSV_FORMAT_NAME } from './readTreeTable';
import { validateCoordinate, validateText } from './treeFieldRules';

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

type Cells = readonly string[];
type TaxonIdFinder = (commonName: string, scientificName: string) => number | null;

interface FieldError {
  field: ImportField;
  correction: string;
}

const ROWS_PER_YIELD = 500;

function readCell(cells: Cells, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : unescapeFormula((cells[columnIndex] ?? '').trim());
}

/** Caches by name, because a survey repeats a few species over thousands of rows. */
function createTaxonIdFinder(taxonIndex: TaxonIndex): TaxonIdFinder {
  const taxonIdsByName = new Map<string, number | null>();

  function findTaxonId(name: string): number | null {
    let taxonId = taxonIdsByName.get(name);
    if (taxonId === undefined) {
      taxonId = findTaxonByName(taxonIndex, name)?.id ?? null;
      taxonIdsByName.set(name, taxonId);
    }
    return taxonId;
  }

  // A scientific name that is not in the table, such as a cultivar's, still gives its genus.
  return (commonName, scientificName) =>
    scientificName === ''
      ? findTaxonId(commonName)
      : (findTaxonId(scientificName) ?? findTaxonId(getGenus(scientificName)));
}

/**
 * An unlisted scientific name stays in the text. Without it, the common name could match an
 * unrelated taxon and give the tree that taxon's wood strength.
 */
function formatSpeciesName(
  commonName: string,
  scientificName: string,
  taxonId: number | null,
): string {
  const needsBothNames = taxonId === null && commonName !== '' && scientificName !== '';
  return needsBothNames ? `${commonName} (${scientificName})` : commonName || scientificName;
}

/** Returns the row's fields without validating them. An unreadable coordinate is NaN. */
function readTree(cells: Cells, mapping: ColumnMapping, findTaxonId: TaxonIdFinder): TreeFields {
  const commonName = readCell(cells, mapping.speciesName);
  const scientificName = readCell(cells, mapping.scientificName);
  const taxonId = findTaxonId(commonName, scientificName);
  return {
    tag: readCell(cells, mapping.tag),
    speciesName: formatSpeciesName(commonName, scientificName, taxonId),
    taxonId,
    lat: parseCoordinate(readCell(cells, mapping.lat), 'lat') ?? NaN,
    lon: parseCoordinate(readCell(cells, mapping.lon), 'lon') ?? NaN,
    siteName: readCell(cells, mapping.siteName),
    notes: readCell(cells, mapping.notes),
  };
}

function createFieldError(field: ImportField, correction: string | null): FieldError | null {
  return correction === null ? null : { field, correction };
}

/** Applies the rules directly: through `treeFieldsSchema`, 50,000 rows take 2 s longer. */
function findFieldError(tree: TreeFields): FieldError | null {
  return (
    createFieldError('tag', validateText('tag', tree.tag)) ??
    createFieldError('lat', validateCoordinate('lat', tree.lat)) ??
    createFieldError('lon', validateCoordinate('lon', tree.lon)) ??
    createFieldError('speciesName', validateText('speciesName', tree.speciesName)) ??
    createFieldError('siteName', validateText('siteName', tree.siteName)) ??
    createFieldError('notes', validateText('notes', tree.notes))
  );
}

function findEncodingError(cells: Cells, mapping: ColumnMapping): FieldError | null {
  const field = IMPORT_FIELDS.find((name) =>
    readCell(cells, mapping[name]).includes(REPLACEMENT_CHARACTER),
  );
  return field ? { field, correction: `Save the file as ${CSV_FORMAT_NAME}` } : null;
}

function describeFieldError(
  { field, correction }: FieldError,
  cells: Cells,
  mapping: ColumnMapping,
): string {
  const text = readCell(cells, mapping[field]);
  const content = text === '' ? 'is empty' : `reads “${abbreviateCell(text)}”`;
  return `${IMPORT_FIELD_LABELS[field]} ${content}. ${correction}.`;
}

/** Divides the rows of `table` into new trees and refused rows. It saves nothing. */
export function* checkImportRows(
  { headers, rows, hasEncodingErrors }: TreeTable,
  { mapping, existingTags, taxonIndex }: ImportOptions,
): Task<ImportPreview> {
  const acceptedTrees: TreeFields[] = [];
  const refusedRows: RefusedRow[] = [];
  const findTaxonId = createTaxonIdFinder(taxonIndex);
  const usedTags = new Set(existingTags.map(normaliseTag));
  const rowNumbersByTag = new Map<string, number>();

  function findRefusalReason(cells: Cells, tree: TreeFields, normalisedTag: string): string | null {
    if (hasSurplusCells(cells, headers.length)) {
      return 'It has more cells than there are columns. Look for a stray separator.';
    }
    if (usedTags.has(normalisedTag)) return 'You already have a tree with this tag.';
    const firstRowNumber = rowNumbersByTag.get(normalisedTag);
    if (firstRowNumber) return `Row ${firstRowNumber} has the same tag.`;
    const error = (hasEncodingErrors && findEncodingError(cells, mapping)) || findFieldError(tree);
    return error && describeFieldError(error, cells, mapping);
  }

  for (let index = 0; index < rows.length; index += 1) {
    const { rowNumber, cells } = rows[index];
    const tree = readTree(cells, mapping, findTaxonId);
    const normalisedTag = normaliseTag(tree.tag);
    const reason = findRefusalReason(cells, tree, normalisedTag);
    if (reason) {
      refusedRows.push({ rowNumber, tag: tree.tag, reason });
    } else {
      acceptedTrees.push(tree);
      rowNumbersByTag.set(normalisedTag, rowNumber);
    }
    if (index % ROWS_PER_YIELD === 0) yield index / rows.length;
  }
  return { acceptedTrees, refusedRows };
}
