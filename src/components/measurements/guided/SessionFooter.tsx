import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { InputMode } from '@/domain/instruments/routines/equipment';
import type { FinishedStage } from '@/domain/instruments/routines/stageResult';
import { formatMeasurand } from '@/domain/measurements/describeMeasurement';
import { formatCount } from '@/domain/numbers';
import { useUnits } from '@/hooks/useUnits';

const INPUT_BUTTONS = {
  typed: { label: 'Type reading', icon: 'keyboard-outline' },
  clinometer: { label: 'Take angle', icon: 'camera-outline' },
  barometer: { label: 'Read pressure', icon: 'gauge' },
  laser: null,
  laserWithPhoneAngle: null,
} as const;

interface SessionFooterProps {
  stageCount: number;
  usableStages: FinishedStage[];
  inputMode: InputMode | null;
  onStartInput: () => void;
  onUse: () => void;
}

export function SessionFooter({
  stageCount,
  usableStages,
  inputMode,
  onStartInput,
  onUse,
}: SessionFooterProps): ReactElement {
  const units = useUnits();
  const inputButton = inputMode && INPUT_BUTTONS[inputMode];
  const hasResult = usableStages.length > 0;
  const isComplete = usableStages.length === stageCount;

  function getUseLabel(): string {
    if (!hasResult) return 'Use result';
    if (stageCount > 1) return `Use ${formatCount(usableStages.length, 'value')}`;
    const [{ measurand, estimate }] = usableStages;
    return `Use ${formatMeasurand(measurand, estimate.value, units)}`;
  }

  return (
    <ButtonRow>
      {inputButton && (
        <Button
          {...inputButton}
          variant={isComplete ? 'outline' : 'primary'}
          onPress={onStartInput}
        />
      )}
      {(hasResult || !inputButton) && (
        <Button
          label={getUseLabel()}
          icon="check"
          variant={isComplete ? 'primary' : 'outline'}
          isDisabled={!hasResult}
          onPress={onUse}
        />
      )}
    </ButtonRow>
  );
}
