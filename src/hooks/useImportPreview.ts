import { skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import {
  type ColumnMapping,
  listMissingFields,
  matchColumns,
} from '@/domain/inventory/importColumns';
import type { TreeTable } from '@/domain/inventory/parseTreeTable';
import { runTask } from '@/domain/task';
import { checkImportRows, type ImportPreview } from '@/services/trees/checkImportRows';
import { readTreeTable } from '@/services/trees/readTreeTable';

import { useSession } from './useSession';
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

/** An unused query is aborted through its signal, and its rows are released at once. */
const QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

/** Reads `document` and checks its rows, again whenever the columns are matched differently. */
export function useImportPreview(document: PickedDocument): ImportPreviewState {
  const importId = useId();
  const { store } = useSession();
  const taxonIndex = useTaxonIndex();
  const [progress, setProgress] = useState(0);
  const [correctedMapping, setMapping] = useState<ColumnMapping | null>(null);

  const { data: table, error: readError } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['importTable', importId],
    queryFn: ({ signal }) => readTreeTable(document, { signal, onProgress: setProgress }),
  });
  const mapping = correctedMapping ?? matchColumns(table?.headers ?? []);

  function checkRows(parsedTable: TreeTable, signal: AbortSignal): Promise<ImportPreview> {
    const existingTags = store.listTrees().map((tree) => tree.tag);
    const task = checkImportRows(parsedTable, { mapping, existingTags, taxonIndex });
    return runTask(task, { signal, onProgress: setProgress });
  }

  const isMappingComplete = listMissingFields(mapping).length === 0;
  const { data: preview, refetch: refreshPreview } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['importPreview', importId, mapping],
    queryFn: table && isMappingComplete ? ({ signal }) => checkRows(table, signal) : skipToken,
  });

  return { table, readError, mapping, preview, progress, setMapping, refreshPreview };
}
