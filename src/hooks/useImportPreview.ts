import { useId, useState } from 'react';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import {
  type ColumnMapping,
  listMissingFields,
  matchColumns,
} from '@/domain/inventory/importColumns';
import type { TreeTable } from '@/domain/inventory/parseTreeTable';
import { runTask, type TaskOptions } from '@/domain/task';
import { checkImportRows, type ImportPreview } from '@/services/trees/checkImportRows';
import { readTreeTable } from '@/services/trees/readTreeTable';

import { useSession } from './useSession';
import { useTaskQuery } from './useTaskQuery';
import { useTaxonIndex } from './useTaxonIndex';

interface ImportPreviewState {
  /** Undefined while the file is being read, or if `readError` is set. */
  table: TreeTable | undefined;
  readError: Error | null;
  mapping: ColumnMapping;
  /** Undefined while the rows are being checked, or a required field has no column. */
  preview: ImportPreview | undefined;
  /** Of the running step, from 0 to 1. */
  progress: number;
  setMapping(mapping: ColumnMapping): void;
  refreshPreview(): void;
}

/** Reads `document` and checks its rows, again whenever the columns are matched differently. */
export function useImportPreview(document: PickedDocument): ImportPreviewState {
  const importId = useId();
  const { store } = useSession();
  const taxonIndex = useTaxonIndex();
  const [correctedMapping, setMapping] = useState<ColumnMapping | null>(null);

  const tableQuery = useTaskQuery({
    queryKey: ['importTable', importId],
    run: (options) => readTreeTable(document, options),
  });
  const table = tableQuery.data;
  const mapping = correctedMapping ?? matchColumns(table?.headers ?? []);

  function checkRows(parsedTable: TreeTable, options: TaskOptions): Promise<ImportPreview> {
    const existingTags = store.listTrees().map((tree) => tree.tag);
    return runTask(checkImportRows(parsedTable, { mapping, existingTags, taxonIndex }), options);
  }

  const isMappingComplete = listMissingFields(mapping).length === 0;
  const previewQuery = useTaskQuery({
    queryKey: ['importPreview', importId, mapping],
    run: table && isMappingComplete ? (options) => checkRows(table, options) : undefined,
  });

  return {
    table,
    readError: tableQuery.error,
    mapping,
    preview: previewQuery.data,
    progress: table ? previewQuery.progress : tableQuery.progress,
    setMapping,
    refreshPreview: previewQuery.refetch,
  };
}
