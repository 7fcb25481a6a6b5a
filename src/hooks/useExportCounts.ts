import { selectTrees, type ExportScope } from '@/domain/export/exportScope';

import { useSession } from './useSession';
import { useTrees } from './useTrees';

export interface ExportCounts {
  treeCount: number;
  assessmentCount: number;
  /** The assessments that are computed or final. */
  resultCount: number;
}

/** Counts the records in `scope` without reading any assessment. A null scope is empty. */
export function useExportCounts(scope: ExportScope | null): ExportCounts {
  const { assessments } = useSession().store.database;
  const { data: allTrees } = useTrees();
  const trees = scope ? selectTrees(allTrees, scope) : [];
  const summaries = trees.flatMap((tree) => assessments.listTreeSummaries(tree.id));
  return {
    treeCount: trees.length,
    assessmentCount: summaries.length,
    resultCount: summaries.filter((summary) => summary.safetyFactor !== null).length,
  };
}
