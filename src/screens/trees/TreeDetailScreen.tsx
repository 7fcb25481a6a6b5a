import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { StrengthChangeBanner } from '@/components/history/StrengthChangeBanner';
import { TreeFactsCard } from '@/components/history/TreeFactsCard';
import { TreeHero } from '@/components/history/TreeHero';
import { TreeHistory } from '@/components/history/TreeHistory';
import { TreeMenu } from '@/components/history/TreeMenu';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RecordFallbackScreen } from '@/components/ui/RecordFallbackScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ModelThumbnail } from '@/components/viewer/ModelThumbnail';
import { listFinals } from '@/domain/assessment/assessmentHistory';
import type { Assessment } from '@/domain/records';
import type { TreeSummary } from '@/domain/treeSummary';
import { useStartAssessment } from '@/hooks/useStartAssessment';
import { useTree } from '@/hooks/useTree';
import { useTreeAssessments } from '@/hooks/useTreeAssessments';

export function TreeDetailScreen({ route }: StaticScreenProps<{ treeId: string }>): ReactElement {
  const treeQuery = useTree(route.params.treeId);
  const assessmentsQuery = useTreeAssessments(route.params.treeId);
  if (!treeQuery.data || !assessmentsQuery.data) {
    const queries = [treeQuery, assessmentsQuery];
    return <RecordFallbackScreen title="Tree" recordName="tree" queries={queries} />;
  }
  return <TreeDetail tree={treeQuery.data} assessments={assessmentsQuery.data} />;
}

interface TreeDetailProps {
  tree: TreeSummary;
  assessments: Assessment[];
}

function TreeDetail({ tree, assessments }: TreeDetailProps): ReactElement {
  const navigation = useNavigation();
  const assessmentStart = useStartAssessment(tree);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const latestFinal = listFinals(assessments).at(-1);
  const treeId = tree.id;

  return (
    <Screen
      header={
        <ScreenHeader
          title={tree.tag}
          subtitle={tree.siteName}
          action={{ icon: 'dots-horizontal', label: 'More', onPress: () => setIsMenuOpen(true) }}
        />
      }
      hero={
        <TreeHero tree={tree}>
          {latestFinal && (
            <ModelThumbnail
              assessment={latestFinal}
              onPress={() =>
                navigation.navigate('Viewer', { treeId, assessmentId: latestFinal.id })
              }
            />
          )}
        </TreeHero>
      }
      footer={
        <Button
          label={tree.hasOpenDraft ? 'Continue assessment' : 'New assessment'}
          icon={tree.hasOpenDraft ? 'clipboard-edit-outline' : 'clipboard-plus-outline'}
          isLoading={assessmentStart.isPending}
          onPress={assessmentStart.mutate}
        />
      }
    >
      {latestFinal && <StrengthChangeBanner tree={tree} assessment={latestFinal} />}
      <TreeHistory treeId={treeId} assessments={assessments} onOpenDraft={assessmentStart.mutate} />
      <GroupHeading
        title="Tree"
        action={{ label: 'Edit', onPress: () => navigation.navigate('TreeForm', { treeId }) }}
      />
      <TreeFactsCard tree={tree} />
      <TreeMenu tree={tree} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}
