import type { ReactElement } from 'react';

import { SectionDrawing } from '@/components/crossSection/SectionDrawing';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SafetyFactorSummary } from '@/components/ui/SafetyFactorSummary';
import { ASSESSMENT_STATE_LABELS, getAssessmentDate } from '@/domain/assessment/assessmentHistory';
import { formatDate } from '@/domain/dates';
import { findGoverningSection } from '@/domain/history/historySeries';
import type { Assessment } from '@/domain/records';
import { formatSafetyFactor } from '@/domain/treeStatus';

interface AssessmentRowProps {
  assessment: Assessment;
  onPress: () => void;
}

export function AssessmentRow({ assessment, onPress }: AssessmentRowProps): ReactElement {
  const { sequence, state, safetyFactor, health } = assessment;
  const title = `Assessment ${sequence}`;
  const subtitle = `${formatDate(getAssessmentDate(assessment))} · ${ASSESSMENT_STATE_LABELS[state]}`;
  const section = findGoverningSection(assessment);

  if (safetyFactor === null || !section) {
    const leading = <IconTile icon="pencil-outline" tone="monitor" />;
    return <ListRow title={title} subtitle={subtitle} leading={leading} onPress={onPress} />;
  }
  const isUrgent = health.priority === 'urgent';
  const spokenResult = `safety factor ${formatSafetyFactor(safetyFactor)}${isUrgent ? ', urgent' : ''}`;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${spokenResult}`}
      leading={<SectionDrawing section={section} size={42} />}
      trailing={<SafetyFactorSummary safetyFactor={safetyFactor} isUrgent={isUrgent} />}
      onPress={onPress}
    />
  );
}
