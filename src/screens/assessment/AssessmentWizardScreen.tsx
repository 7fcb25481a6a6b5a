import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HealthLinkCard } from '@/components/health/HealthSummaryCard';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { DraftNotices } from '@/components/wizard/DraftNotices';
import { STEP_APPEARANCES } from '@/components/wizard/stepAppearance';
import { StepCard } from '@/components/wizard/StepCard';
import { WizardOverview } from '@/components/wizard/WizardOverview';
import { spacing } from '@/constants/theme';
import { WIZARD_STEPS } from '@/domain/assessment/wizardProgress';
import { formatTreeTitle } from '@/domain/inventory/describeTree';
import { useDiscardDraft } from '@/hooks/useDiscardDraft';
import { useDraft } from '@/hooks/useDraft';
import { useFeedback } from '@/hooks/useFeedback';
import { useTree } from '@/hooks/useTree';
import { useWizardProgress } from '@/hooks/useWizardProgress';

export function AssessmentWizardScreen(): ReactElement {
  const navigation = useNavigation();
  const { assessment, saveState } = useDraft();
  const { data: tree } = useTree(assessment.treeId);
  const progress = useWizardProgress();
  const discarding = useDiscardDraft();
  const { requestConfirmation, showToast } = useFeedback();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Another device can finalise the assessment while it is open here.
  const isFinal = assessment.state === 'final';

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Everything entered in it will be deleted. Earlier assessments are kept.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discarding.mutate(assessment.id, {
      onSuccess: () => navigation.goBack(),
      onError: () => showToast('The draft could not be discarded', 'error'),
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={`Assessment ${assessment.sequence}`}
          subtitle={tree ? formatTreeTitle(tree) : undefined}
          action={
            isFinal
              ? undefined
              : { icon: 'dots-horizontal', label: 'More', onPress: () => setIsMenuOpen(true) }
          }
        />
      }
      hero={!isFinal && <WizardOverview progress={progress} saveState={saveState} />}
      footer={
        <Button
          label={`Continue with ${STEP_APPEARANCES[progress.nextStep].title}`}
          onPress={() => navigation.navigate(progress.nextStep)}
        />
      }
    >
      <DraftNotices />
      <View style={styles.grid}>
        {WIZARD_STEPS.map((step) => (
          <StepCard
            key={step}
            step={step}
            progress={progress.steps[step]}
            onPress={() => navigation.navigate(step)}
          />
        ))}
      </View>
      <HealthLinkCard health={assessment.health} onPress={() => navigation.navigate('Health')} />
      <ActionSheet
        title={`Assessment ${assessment.sequence}`}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            title: '3D view',
            icon: 'rotate-3d-variant',
            onPress: () =>
              navigation.navigate('Viewer', {
                treeId: assessment.treeId,
                assessmentId: assessment.id,
              }),
          },
          {
            title: 'Discard draft',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmDiscard,
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.betweenCards },
});
