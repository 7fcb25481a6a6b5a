import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { colors, sizes } from '@/constants/theme';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { Assessment, CrossSection } from '@/domain/records';
import { describePreview } from '@/domain/viewer/describePlanes';
import { describeAddRefusal, PREVIEW_STEPS_M } from '@/domain/viewer/slicePreview';
import { useAddPreviewSection } from '@/hooks/useAddPreviewSection';
import { useFeedback } from '@/hooks/useFeedback';
import type { SlicePreview } from '@/hooks/useSlicePreview';
import { useUnits } from '@/hooks/useUnits';

import { SectionRow } from './SectionRow';

interface PreviewControlsProps {
  assessment: Assessment;
  preview: SlicePreview;
  section: CrossSection;
  onMove: (heightM: number) => void;
  onAdded: (sectionId: string) => void;
}

/** The panel's content while a slice is previewed: move it, add it or close it. */
export function PreviewControls({
  assessment,
  preview,
  section,
  onMove,
  onAdded,
}: PreviewControlsProps): ReactElement {
  const units = useUnits();
  const { showToast } = useFeedback();
  const addition = useAddPreviewSection(assessment);
  const stepM = PREVIEW_STEPS_M[units.system];
  const heightM = preview.heightM ?? section.heightM;
  const isExtracting = heightM !== section.heightM;
  const heightText = formatSectionHeight(heightM, units);
  const refusal = describeAddRefusal(section, assessment, units);

  function addSection(): void {
    addition.mutate(section, {
      onSuccess(sectionId) {
        showToast(`Section added at ${heightText}`, 'success');
        onAdded(sectionId);
      },
      onError: () => showToast('Can’t save the section. Free some storage on this phone.', 'error'),
    });
  }

  return (
    <>
      <SectionRow
        section={section}
        title={`Slice at ${heightText}`}
        caption={describePreview(section, units)}
      >
        <IconButton icon="close" label="Close the slice" variant="onDark" onPress={preview.close} />
      </SectionRow>
      <View style={styles.actions}>
        <IconButton
          icon="arrow-down"
          label="Lower the slice"
          variant="onDark"
          onPress={() => onMove(heightM - stepM)}
        />
        <IconButton
          icon="arrow-up"
          label="Raise the slice"
          variant="onDark"
          onPress={() => onMove(heightM + stepM)}
        />
        {refusal && !addition.isPending ? (
          <AppText variant="caption" color={colors.textMutedOnPrimary} style={styles.main}>
            {refusal}
          </AppText>
        ) : (
          <Button
            label="Add as section"
            variant="accent"
            isLoading={isExtracting || addition.isPending}
            onPress={addSection}
            style={styles.main}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: 10 },
  main: { flex: 1 },
});
