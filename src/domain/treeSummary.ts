import { listAssessmentFileKeys } from './fileKeys';
import type { Assessment, Priority, Tree } from './records';
import { getTreeStatus } from './treeStatus';

/** The part of an assessment that stays in memory. Typing a measurement does not change it. */
export interface AssessmentSummary extends Pick<
  Assessment,
  'id' | 'treeId' | 'sequence' | 'finalisedAt' | 'scanIds'
> {
  isFinal: boolean;
  safetyFactor: number | null;
  priority: Priority;
  nextInspectionOn: string | null;
  fileKeys: string[];
}

/** A tree with the figures of its latest final assessment. */
export interface TreeSummary extends Tree {
  priority: Priority;
  nextInspectionOn: string | null;
  hasOpenDraft: boolean;
}

export function summariseAssessment(assessment: Assessment): AssessmentSummary {
  const { health } = assessment;
  return {
    id: assessment.id,
    treeId: assessment.treeId,
    sequence: assessment.sequence,
    finalisedAt: assessment.finalisedAt,
    scanIds: assessment.scanIds,
    isFinal: assessment.state === 'final',
    safetyFactor: assessment.safetyFactor,
    priority: health.priority,
    nextInspectionOn: health.nextInspectionOn,
    fileKeys: listAssessmentFileKeys(assessment),
  };
}

type Sequenced = Pick<Assessment, 'sequence' | 'finalisedAt'>;

/** Orders by sequence. Provisional sequences can tie; the later finalisation then comes last. */
export function compareBySequence(first: Sequenced, second: Sequenced): number {
  const getTimeMs = ({ finalisedAt }: Sequenced): number => new Date(finalisedAt ?? 0).getTime();
  return first.sequence - second.sequence || getTimeMs(first) - getTimeMs(second);
}

/** Until its final assessments have been pulled, `tree` keeps the status that the server derived. */
export function summariseTree(tree: Tree, assessments: readonly AssessmentSummary[]): TreeSummary {
  const finals = assessments.filter((assessment) => assessment.isFinal);
  const hasOpenDraft = finals.length < assessments.length;
  const latestFinal = finals.sort(compareBySequence).at(-1);
  if (!latestFinal) return { ...tree, priority: 'none', nextInspectionOn: null, hasOpenDraft };
  return {
    ...tree,
    status: getTreeStatus(latestFinal.safetyFactor),
    latestSafetyFactor: latestFinal.safetyFactor,
    lastAssessedAt: latestFinal.finalisedAt,
    priority: latestFinal.priority,
    nextInspectionOn: latestFinal.nextInspectionOn,
    hasOpenDraft,
  };
}
