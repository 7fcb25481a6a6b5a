import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { isLaserMode } from '@/domain/instruments/routines/equipment';
import { focusStep, redoStep } from '@/domain/instruments/routines/session';
import { hasReading, type Step } from '@/domain/instruments/routines/stages';
import { TYPED_FIELDS } from '@/domain/instruments/routines/typedFields';
import type { GuidedSession } from '@/hooks/useGuidedSession';
import { useUnits } from '@/hooks/useUnits';

import { describeStepReadings, getStepTitle } from './describeStep';

interface StepListProps {
  steps: Step[];
  guided: GuidedSession;
  onType: () => void;
}

function StepRow({
  step,
  guided,
  onType,
}: Omit<StepListProps, 'steps'> & { step: Step }): ReactElement {
  const units = useUnits();
  const title = getStepTitle(step);
  const isActive = step.key === guided.position?.step.key;
  const isDone = hasReading(step);
  const canType = isActive && !isDone && TYPED_FIELDS[step.readingKind].length > 0;
  const activeSubtitle = isLaserMode(guided.inputMode) ? 'Waiting for a reading…' : 'Up next';
  const waiting = isActive
    ? ({ tone: 'monitor', subtitle: activeSubtitle } as const)
    : ({ tone: 'unassessed', subtitle: 'Still to do' } as const);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={title}
          icon={isDone ? 'check' : 'target'}
          tone={isDone ? 'primary' : waiting.tone}
          subtitle={isDone ? describeStepReadings(step, units) : waiting.subtitle}
          trailing={null}
          onPress={() => guided.updateSession((session) => focusStep(session, step))}
        />
      </View>
      {isDone && (
        <TextButton
          label="Redo"
          accessibilityLabel={`Redo ${title}`}
          onPress={() => guided.updateSession((session) => redoStep(session, step))}
        />
      )}
      {canType && <TextButton label="Type it" onPress={onType} />}
    </View>
  );
}

export function StepList({ steps, ...rowProps }: StepListProps): ReactElement {
  return (
    <ListCard>
      {steps.map((step) => (
        <StepRow key={step.key} step={step} {...rowProps} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  summary: { flex: 1 },
});
