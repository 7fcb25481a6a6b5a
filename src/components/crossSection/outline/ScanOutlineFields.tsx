import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import type { MeasuredOutline } from '@/domain/crossSection/createCrossSection';
import { createScannedOutline, findStemIndex } from '@/domain/crossSection/scannedSection';
import type { CrossSection, Scan } from '@/domain/records';
import { useDraft } from '@/hooks/useDraft';
import { useExtractedSection } from '@/hooks/useExtractedSection';

import { ScanUnavailableBanner } from './ScanUnavailableBanner';
import { SLICE_DRAWING_HEIGHT, StemPicker } from './StemPicker';

interface ScanOutlineFieldsProps {
  scan: Scan;
  heightM: number | null;
  /** The section whose outline is being replaced. Its stem is selected at first. */
  section?: CrossSection;
  submitLabel: string;
  onSubmit: (outline: MeasuredOutline) => void;
}

export function ScanOutlineFields({
  scan,
  heightM,
  section,
  submitLabel,
  onSubmit,
}: ScanOutlineFieldsProps): ReactElement {
  const { assessment } = useDraft();
  const { extracted, isError, retry } = useExtractedSection(scan.id, heightM);
  const [pickedStem, setPickedStem] = useState<{ heightM: number | null; index: number }>();
  const currentStemIndex =
    extracted && section?.extraction ? findStemIndex(extracted, section.outline) : 0;
  const stemIndex = pickedStem?.heightM === heightM ? pickedStem.index : currentStemIndex;
  const outline =
    extracted &&
    createScannedOutline(extracted, {
      scanId: scan.id,
      measuredAt: scan.capturedAt,
      isCarriedOver: scan.assessmentId !== assessment.id,
      stemIndex,
    });

  return (
    <>
      {extracted && (
        <StemPicker
          extracted={extracted}
          stemIndex={stemIndex}
          onSelect={(index) => setPickedStem({ heightM, index })}
        />
      )}
      {isError && <ScanUnavailableBanner onRetry={retry} />}
      {!extracted && !isError && (
        <View style={styles.placeholder}>
          {heightM !== null && <LoadingState message="Cutting the scan…" />}
        </View>
      )}
      <Button
        label={submitLabel}
        isDisabled={!outline}
        onPress={() => outline && onSubmit(outline)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: SLICE_DRAWING_HEIGHT + 30 },
});
