import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ComparisonSide } from '@/components/compare/ComparedSection';
import { ComparisonFindings } from '@/components/compare/ComparisonFindings';
import { SectionComparison } from '@/components/compare/SectionComparison';
import { AssessmentRow } from '@/components/history/AssessmentRow';
import { ReportSheet } from '@/components/report/ReportSheet';
import { RecordFallbackScreen } from '@/components/ui/RecordFallbackScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { getAssessmentDate } from '@/domain/assessment/assessmentHistory';
import { hasResult } from '@/domain/assessment/hasResult';
import { describeInterval } from '@/domain/history/describeInterval';
import { useTree } from '@/hooks/useTree';
import { useTreeAssessments } from '@/hooks/useTreeAssessments';

export function CompareScreen({ route }: StaticScreenProps<{ treeId: string }>): ReactElement {
  const { data: tree } = useTree(route.params.treeId);
  const assessmentsQuery = useTreeAssessments(route.params.treeId);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [sideToReplace, setSideToReplace] = useState<ComparisonSide | null>(null);
  const [isReportOpen, setIsReportOpen] = useState(false);

  const candidates = assessmentsQuery.data?.filter(hasResult) ?? [];
  if (!tree || candidates.length < 2) {
    return (
      <RecordFallbackScreen title="Compare" recordName="assessment" queries={[assessmentsQuery]} />
    );
  }
  const chosen = candidates.filter(({ id }) => chosenIds.includes(id));
  const [earlier, later] = chosen.length === 2 ? chosen : candidates.slice(-2);
  const keptId = sideToReplace === 'earlier' ? later.id : earlier.id;
  const interval = describeInterval(getAssessmentDate(earlier), getAssessmentDate(later));

  return (
    <Screen
      header={
        <ScreenHeader
          title="Compare"
          subtitle={`${tree.tag} · ${interval}`}
          action={{
            icon: 'share-variant-outline',
            label: `Share assessment ${later.sequence} as PDF`,
            onPress: () => setIsReportOpen(true),
          }}
        />
      }
    >
      <SectionComparison earlier={earlier} later={later} onChoose={setSideToReplace} />
      <ComparisonFindings earlier={earlier} later={later} />
      <Sheet
        title="Choose an assessment"
        isOpen={sideToReplace !== null}
        onClose={() => setSideToReplace(null)}
      >
        <View>
          {candidates
            .filter(({ id }) => id !== keptId)
            .reverse()
            .map((assessment) => (
              <AssessmentRow
                key={assessment.id}
                assessment={assessment}
                onPress={() => {
                  setChosenIds([keptId, assessment.id]);
                  setSideToReplace(null);
                }}
              />
            ))}
        </View>
      </Sheet>
      <ReportSheet
        tree={tree}
        assessment={later}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </Screen>
  );
}
