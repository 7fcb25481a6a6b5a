import type { ReactElement } from 'react';

import { RecordFallbackScreen } from '@/components/ui/RecordFallbackScreen';
import { hasResult } from '@/domain/assessment/hasResult';
import { type AssessmentRef, useAssessment } from '@/hooks/useAssessment';
import { useTree } from '@/hooks/useTree';

import type { ResultProps } from './resultProps';

interface ResultLoaderProps {
  /** The header's title while there is no result to show. */
  title: string;
  assessmentRef: AssessmentRef;
  children: (props: ResultProps) => ReactElement;
}

/** Renders `children` once a computed or final assessment and its tree are loaded. */
export function ResultLoader({ title, assessmentRef, children }: ResultLoaderProps): ReactElement {
  const treeQuery = useTree(assessmentRef.treeId);
  const assessmentQuery = useAssessment(assessmentRef);
  const tree = treeQuery.data;
  const assessment = assessmentQuery.data;
  if (tree && assessment && hasResult(assessment)) return children({ tree, assessment });
  return (
    <RecordFallbackScreen
      title={title}
      recordName="assessment"
      queries={[treeQuery, assessmentQuery]}
    />
  );
}
