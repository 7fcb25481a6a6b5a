import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ScaleIllustration } from '@/components/capture/ScaleIllustration';
import { QuantityField } from '@/components/forms/QuantityField';
import { InstrumentStatusRow } from '@/components/instruments/InstrumentStatusRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl, type Option } from '@/components/ui/SegmentedControl';
import { findScaleError, SCALE_LABELS, type ScaleKind } from '@/domain/capture/photoScale';
import { CM_PER_METRE } from '@/domain/units';
import { useFinishPhotoSet } from '@/hooks/useCaptureMutations';
import { usePhotoScale } from '@/hooks/usePhotoScale';
import { useScaleDistance } from '@/hooks/useScaleDistance';
import { useUnits } from '@/hooks/useUnits';
import { useUnsavedEditGuard } from '@/hooks/useUnsavedEditGuard';

/** Null is an emptied field. */
type LengthsByKind = Partial<Record<ScaleKind, number | null>>;

const KIND_OPTIONS: Option<ScaleKind>[] = [
  { value: 'girth', label: 'Taped girth' },
  { value: 'distance', label: 'Range finder' },
];

const HINTS: Record<ScaleKind, string> = {
  girth: 'The length round the trunk, with the tape pulled tight. This is the more accurate way.',
  distance:
    'Type or fire a level shot from exactly where you took photo 1. If unsure, retake that photo first.',
};

export function PhotoScaleScreen({ route }: StaticScreenProps<{ scanId: string }>): ReactElement {
  const { scanId } = route.params;
  const navigation = useNavigation();
  const units = useUnits();
  const finishMutation = useFinishPhotoSet(scanId);
  const savedScale = usePhotoScale(scanId);
  const [chosenKind, setChosenKind] = useState<ScaleKind | null>(null);
  const [editedLengthsM, setEditedLengthsM] = useState<LengthsByKind>({});
  const [submittedKind, setSubmittedKind] = useState<ScaleKind | null>(null);

  const kind = chosenKind ?? savedScale?.kind ?? 'girth';
  const savedLengthM = savedScale?.kind === kind ? savedScale.lengthM : null;
  const editedLengthM = editedLengthsM[kind];
  const lengthM = editedLengthM === undefined ? savedLengthM : editedLengthM;
  const error = findScaleError(kind, lengthM, units);
  const { allowNavigation } = useUnsavedEditGuard(lengthM !== null && lengthM !== savedLengthM);
  const setLengthM = (newLengthM: number | null): void =>
    setEditedLengthsM({ ...editedLengthsM, [kind]: newLengthM });
  const rangeFinder = useScaleDistance(kind === 'distance' ? setLengthM : null);

  function closeScreen(): void {
    allowNavigation();
    navigation.dispatch(StackActions.popTo('GeometryScan'));
  }

  function submitScale(): void {
    setSubmittedKind(kind);
    if (lengthM === null || error) return;
    finishMutation.mutate({ kind, lengthM }, { onSuccess: closeScreen });
  }

  return (
    <Screen
      header={<ScreenHeader title="Scale the photos" subtitle="By one measurement" />}
      footer={
        <Button
          label="Build the model"
          icon="cube-scan"
          isLoading={finishMutation.isPending}
          onPress={submitScale}
        />
      }
    >
      <SegmentedControl
        label="Scale from"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setChosenKind}
      />
      <ScaleIllustration kind={kind} />
      <Card>
        <QuantityField
          key={kind}
          label={SCALE_LABELS[kind]}
          quantity="diameter"
          value={lengthM && lengthM * CM_PER_METRE}
          onChange={(lengthCm) => setLengthM(lengthCm && lengthCm / CM_PER_METRE)}
          hint={HINTS[kind]}
          error={submittedKind === kind ? error : undefined}
        />
        {kind === 'distance' && (
          <InstrumentStatusRow
            state={rangeFinder}
            action={{
              label: rangeFinder.instrument ? 'Change' : 'Connect',
              onPress: () => navigation.navigate('Instruments'),
            }}
          />
        )}
      </Card>
      <Banner
        tone="primary"
        message="Measure it carefully"
        detail="1% out here is 3% out in the safety factor."
      />
    </Screen>
  );
}
