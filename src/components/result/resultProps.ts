import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { Tree } from '@/domain/records';

export interface ResultProps {
  tree: Tree;
  assessment: AssessmentWithResult;
}
