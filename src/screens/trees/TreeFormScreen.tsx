import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TreeForm } from '@/components/trees/form/TreeForm';
import { RecordFallbackScreen } from '@/components/ui/RecordFallbackScreen';
import type { Coordinates } from '@/domain/inventory/coordinates';
import { useTree } from '@/hooks/useTree';

type TreeFormScreenProps = StaticScreenProps<{ treeId?: string; position?: Coordinates }>;

/** Edits the tree with `treeId`, which is opened from its Tree Detail, or adds a tree. */
export function TreeFormScreen({ route }: TreeFormScreenProps): ReactElement {
  const { treeId, position } = route.params;
  const navigation = useNavigation();
  const treeQuery = useTree(treeId);

  function showTreeDetail(savedTreeId: string): void {
    if (treeId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('TreeDetail', { treeId: savedTreeId }));
  }

  if (treeId && !treeQuery.data) {
    return <RecordFallbackScreen title="Edit tree" recordName="tree" queries={[treeQuery]} />;
  }
  return <TreeForm tree={treeQuery.data} position={position} onSaved={showTreeDetail} />;
}
