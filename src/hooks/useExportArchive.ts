import { useId } from 'react';

import type { OutgoingFile } from '@/adapters/sharing/sharingAdapter';
import { selectTrees, type ExportRequest } from '@/domain/export/exportScope';
import { formatArchiveName } from '@/domain/export/fileNames';
import { sortTrees } from '@/domain/inventory/treeSort';
import type { TaskOptions } from '@/domain/task';
import {
  writeArchive,
  type ArchiveSource,
  type ResultRenderer,
} from '@/services/export/writeArchive';

import { useAdapters } from './useAdapters';
import { useSession } from './useSession';
import { useTaskQuery, type TaskQueryResult } from './useTaskQuery';
import { useTaxonIndex } from './useTaxonIndex';
import { useToday } from './useToday';
import { useUnits } from './useUnits';

/** Writes the ZIP on mount. Unmounting cancels it, and an incomplete file is deleted. */
export function useExportArchive(
  { scope, includesImages }: ExportRequest,
  renderResult: ResultRenderer,
): TaskQueryResult<OutgoingFile> {
  const { sharing } = useAdapters();
  const { store } = useSession();
  const taxonIndex = useTaxonIndex();
  const units = useUnits();
  const today = useToday();

  async function createArchive(options: TaskOptions): Promise<OutgoingFile> {
    const source: ArchiveSource = {
      trees: sortTrees(selectTrees(store.listTrees(), scope), { key: 'tag' }),
      readAssessments: (treeId) => store.readTreeAssessments(treeId),
      renderResult: includesImages ? renderResult : null,
      taxonIndex,
      units,
    };
    const file = sharing.createFile(formatArchiveName(scope, today), 'application/zip');
    try {
      await writeArchive(source, file.appendBytes, options);
      return file;
    } catch (error) {
      file.delete();
      throw error;
    }
  }

  return useTaskQuery({ queryKey: ['exportArchive', useId()], run: createArchive });
}
