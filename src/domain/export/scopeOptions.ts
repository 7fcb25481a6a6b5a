import { countStatuses, listSites } from '@/domain/inventory/overview';
import { getSearchKey } from '@/domain/inventory/searchText';
import { sortTrees } from '@/domain/inventory/treeSort';
import { formatCount } from '@/domain/numbers';
import type { Tree } from '@/domain/records';
import { TREE_STATUSES } from '@/domain/treeStatus';

import { describeScope, type ExportScope } from './exportScope';

export interface ScopeOption {
  scope: ExportScope;
  label: string;
  description: string;
  searchKey: string;
}

function createOption(scope: ExportScope, description: string): ScopeOption {
  const label = describeScope(scope);
  return { scope, label, description, searchKey: getSearchKey(label) };
}

/** Returns the scopes of one `kind` that hold at least one of `trees`. */
export function listScopeOptions(
  trees: readonly Tree[],
  kind: Exclude<ExportScope['kind'], 'all'>,
): ScopeOption[] {
  switch (kind) {
    case 'site':
      return listSites(trees).map((site) =>
        createOption({ kind, siteName: site.name }, formatCount(site.treeCount, 'tree')),
      );
    case 'status': {
      const counts = countStatuses(trees);
      return TREE_STATUSES.filter((status) => counts[status] > 0).map((status) =>
        createOption({ kind, status }, formatCount(counts[status], 'tree')),
      );
    }
    case 'tree':
      return sortTrees(trees, { key: 'tag' }).map(({ id, tag, speciesName, siteName }) =>
        createOption(
          { kind, treeId: id, tag },
          [speciesName, siteName].filter(Boolean).join(' · '),
        ),
      );
  }
}

export function searchScopeOptions(options: ScopeOption[], searchText: string): ScopeOption[] {
  const query = getSearchKey(searchText);
  return options.filter((option) => option.searchKey.includes(query));
}
