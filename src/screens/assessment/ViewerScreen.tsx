import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordFallbackScreen } from '@/components/ui/RecordFallbackScreen';
import { MeasuredViewer } from '@/components/viewer/MeasuredViewer';
import { ScanViewer } from '@/components/viewer/ScanViewer';
import type { ViewerSubject } from '@/components/viewer/TreeViewer';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { findMeasuredShape } from '@/domain/viewer/measuredShape';
import { useAssessment, type AssessmentRef } from '@/hooks/useAssessment';
import { useTree } from '@/hooks/useTree';

type ViewerScreenProps = StaticScreenProps<AssessmentRef & { sectionId?: string }>;

export function ViewerScreen({ route: { params } }: ViewerScreenProps): ReactElement {
  const { data: tree } = useTree(params.treeId);
  const assessmentQuery = useAssessment(params);
  const assessment = assessmentQuery.data;
  if (!tree || !assessment) {
    return (
      <RecordFallbackScreen title="3D view" recordName="assessment" queries={[assessmentQuery]} />
    );
  }
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <DrawingFailure treeTag={tree.tag} onRetry={resetErrorBoundary} />
      )}
    >
      <ViewerContent treeTag={tree.tag} assessment={assessment} sectionId={params.sectionId} />
    </ErrorBoundary>
  );
}

function ViewerContent(subject: ViewerSubject): ReactElement {
  const navigation = useNavigation();
  const [isScanSkipped, setIsScanSkipped] = useState(false);
  const scanId = subject.assessment.scanIds.at(-1);
  const shape = findMeasuredShape(subject.assessment);
  const backAction = { label: 'Go back', onPress: navigation.goBack };
  const skipAction = { label: 'Show without the scan', onPress: () => setIsScanSkipped(true) };

  if (scanId && !isScanSkipped) {
    return (
      <ScanViewer
        key={scanId}
        {...subject}
        scanId={scanId}
        fallbackAction={shape ? skipAction : backAction}
      />
    );
  }
  if (shape) return <MeasuredViewer {...subject} shape={shape} />;
  return (
    <ViewerFrame subtitle={subject.treeTag}>
      <EmptyState
        icon="cube-scan"
        title="Nothing to show yet"
        message="Scan the tree, or measure its trunk or crown, and it appears here in 3D."
        isOnDark
      >
        <Button {...backAction} variant="accent" />
      </EmptyState>
    </ViewerFrame>
  );
}

function DrawingFailure({
  treeTag,
  onRetry,
}: {
  treeTag: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <ViewerFrame subtitle={treeTag}>
      <EmptyState
        icon="cube-off-outline"
        tone="critical"
        title="Can’t draw the 3D view"
        message="Close other apps to free some memory. Your assessment is not affected."
        isOnDark
      >
        <Button label="Try again" variant="accent" onPress={onRetry} />
      </EmptyState>
    </ViewerFrame>
  );
}
