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
import type { PhotoSetScale } from '@/domain/records';
import { CM_PER_METRE } from '@/domain/units';
import { useSavePhotoScale } from '@/hooks/useCaptureMutations';
import { useScaleDistance } from '@/hooks/useScaleDistance';
import { useScan } from '@/hooks/useScan';
import { useUnits } from '@/hooks/useUnits';
import { useUnsavedEditGuard } from '@/hooks/useUnsavedEditGuard';

/** `scale` is a reading taken with the first photo, or the scale of a set that was reopened. */
type PhotoScaleScreenProps = StaticScreenProps<{ scanId: string; scale?: PhotoSetScale | null }>;

const KIND_OPTIONS: Option<ScaleKind>[] = [
  { value: 'girth', label: 'Taped girth' },
  { value: 'distance', label: 'Range finder' },
];

const HINTS: Record<ScaleKind, string> = {
  girth: 'The length round the trunk, with the tape pulled tight. This is the more accurate way.',
  distance:
    'Type or fire a level shot from exactly where you took photo 1. If unsure, retake that photo first.',
};

export function PhotoScaleScreen({ route }: PhotoScaleScreenProps): ReactElement {
  const { scanId, scale } = route.params;
  const navigation = useNavigation();
  const units = useUnits();
  const saveScale = useSavePhotoScale(scanId);
  const storedScale = useScan(scanId).data?.photoSet?.scale;
  const initialScale = scale ?? storedScale;

  const [kind, setKind] = useState(initialScale?.kind ?? 'girth');
  const [lengthsM, setLengthsM] = useState<Partial<Record<ScaleKind, number | null>>>(
    initialScale ? { [initialScale.kind]: initialScale.lengthM } : {},
  );
  const [submittedKind, setSubmittedKind] = useState<ScaleKind | null>(null);
  const lengthM = lengthsM[kind] ?? null;
  const error = findScaleError(kind, lengthM, units);
  const { allowNavigation } = useUnsavedEditGuard(
    lengthM !== null && lengthM !== initialScale?.lengthM,
  );
  const setLengthM = (newLengthM: number | null): void =>
    setLengthsM({ ...lengthsM, [kind]: newLengthM });
  const rangeFinder = useScaleDistance(kind === 'distance' ? setLengthM : null);

  function closeScreen(): void {
    allowNavigation();
    navigation.dispatch(StackActions.popTo('GeometryScan'));
  }

  function submitScale(): void {
    setSubmittedKind(kind);
    if (lengthM !== null && !error) saveScale.mutate({ kind, lengthM }, { onSuccess: closeScreen });
  }

  return (
    <Screen
      header={<ScreenHeader title="Scale the photos" subtitle="One measurement sets the size" />}
      footer={
        <Button
          label="Build the model"
          icon="cube-scan"
          isLoading={saveScale.isPending}
          onPress={submitScale}
        />
      }
    >
      <SegmentedControl label="Scale from" options={KIND_OPTIONS} value={kind} onChange={setKind} />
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
