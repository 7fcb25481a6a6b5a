import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { WizardStepScreen } from '@/components/wizard/WizardStepScreen';
import { colors } from '@/constants/theme';
import { applyComputedResult } from '@/domain/assessment/applyComputedResult';
import { findInputProblems } from '@/domain/assessment/findInputProblems';
import { formatCount } from '@/domain/numbers';
import { useDraft } from '@/hooks/useDraft';

import { AssessmentInputs } from './AssessmentInputs';
import { InputProblemsCard } from './InputProblemsCard';

/** The Result step of a draft: what Compute still needs, or the inputs that it will use. */
export function ComputeStep(): ReactElement {
  const { assessment, updateAssessment } = useDraft();
  const problems = findInputProblems(assessment);
  const isComplete = problems.length === 0;
  const footer = (
    <Button
      label="Compute"
      icon="calculator-variant-outline"
      isDisabled={!isComplete}
      onPress={() => updateAssessment(applyComputedResult)}
    />
  );
  return (
    <WizardStepScreen step="Result" footer={footer}>
      <Card style={styles.status}>
        <IconTile
          icon={isComplete ? 'gauge' : 'clipboard-alert-outline'}
          tone={isComplete ? 'primary' : 'monitor'}
          size={56}
        />
        <AppText role="heading" variant="figure" align="center">
          {isComplete ? 'Ready to compute' : `${formatCount(problems.length, 'input')} to complete`}
        </AppText>
        <AppText variant="caption" color={colors.textMuted} align="center">
          {isComplete
            ? `The safety factor will be worked out for ${formatCount(assessment.crossSections.length, 'section')} from these inputs.`
            : 'The safety factor needs the height, the crown and at least one cross-section.'}
        </AppText>
      </Card>
      {isComplete ? (
        <AssessmentInputs assessment={assessment} />
      ) : (
        <InputProblemsCard problems={problems} />
      )}
    </WizardStepScreen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: 8, padding: 20 },
});
