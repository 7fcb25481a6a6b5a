import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors, radii } from '@/constants/theme';
import type { ScanReview } from '@/hooks/useScanImport';

import { SidePicture } from './SidePicture';
import { TrunkPicker } from './TrunkPicker';

const VIEW_OPTIONS = [
  { value: 'side', label: 'From the side' },
  { value: 'above', label: 'From above' },
] as const;

/** The scan from the side or from above. It opens from above when there is a trunk to choose. */
export function ReviewPicture({ review }: { review: ScanReview }): ReactElement {
  const { survey, preview, baseChoice, isUpdating, correctBase } = review;
  const [chosenView, setChosenView] = useState<'side' | 'above' | null>(null);
  const hasSeveralTrunks = survey.trunks.length > 1;
  const view = chosenView ?? (hasSeveralTrunks ? 'above' : 'side');

  return (
    <>
      {hasSeveralTrunks && view === 'above' && (
        <Banner
          tone="primary"
          icon="gesture-tap"
          message={`${survey.trunks.length} trunks found. Tap the one to assess.`}
        />
      )}
      <View style={styles.card}>
        {view === 'side' ? (
          <SidePicture preview={preview} />
        ) : (
          <TrunkPicker
            survey={survey}
            selectedIndex={baseChoice.trunkIndex}
            onSelect={(trunkIndex) => correctBase({ trunkIndex, groundOffsetM: 0 })}
          />
        )}
        {isUpdating && (
          <View role="status" style={styles.status}>
            <ActivityIndicator aria-hidden size="small" color={colors.accent} />
            <AppText variant="label" color={colors.textOnPrimary}>
              Updating…
            </AppText>
          </View>
        )}
        <View style={styles.views}>
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={setChosenView}
            isOnDark
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.backgroundDark, borderRadius: radii.card },
  views: { padding: 8, paddingTop: 2 },
  status: {
    position: 'absolute',
    top: 10,
    left: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: colors.borderDark,
    borderRadius: radii.pill,
  },
});
