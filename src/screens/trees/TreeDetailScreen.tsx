import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RecordFallbackScreen } from '@/components/ui/RecordFallbackScreen';
import { SafetyFactorSummary } from '@/components/ui/SafetyFactorSummary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { TreeSummary } from '@/domain/treeSummary';
import { useStartAssessment } from '@/hooks/useStartAssessment';
import { useTree } from '@/hooks/useTree';

export function TreeDetailScreen({ route }: StaticScreenProps<{ treeId: string }>): ReactElement {
  const treeQuery = useTree(route.params.treeId);
  if (!treeQuery.data) {
    return <RecordFallbackScreen title="Tree" recordName="tree" queries={[treeQuery]} />;
  }
  return <TreeDetail tree={treeQuery.data} />;
}

function TreeDetail({ tree }: { tree: TreeSummary }): ReactElement {
  const start = useStartAssessment(tree);
  return (
    <Screen
      header={<ScreenHeader title={tree.tag} subtitle={tree.siteName} />}
      footer={
        <Button
          label={tree.hasOpenDraft ? 'Continue assessment' : 'New assessment'}
          icon="clipboard-plus-outline"
          isLoading={start.isPending}
          onPress={() => start.mutate()}
        />
      }
    >
      <ListCard>
        <ListRow
          title={tree.speciesName}
          trailing={<SafetyFactorSummary safetyFactor={tree.latestSafetyFactor} />}
        />
      </ListCard>
    </Screen>
  );
}
