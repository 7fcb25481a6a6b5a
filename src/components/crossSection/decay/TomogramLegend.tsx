import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createVelocityScale } from '@/components/crossSection/layers/velocityScale';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { colors, spacing } from '@/constants/theme';
import type { CrossSection } from '@/domain/records';
import { useTomographyFile } from '@/hooks/useTomographyFile';

import { VelocityLegend } from './VelocityLegend';

/** The legend of a section's heat map, or the reason why there is no heat map yet. */
export function TomogramLegend({ section }: { section: CrossSection }): ReactElement | null {
  const { data: file, isFetching, refetch } = useTomographyFile(section.tomographyFileKey);
  if (!section.tomogram) return null;

  return (
    <View style={styles.container}>
      {file && (
        <VelocityLegend
          scale={createVelocityScale(section.tomogram.referenceVelocityMs, file.statistics)}
        />
      )}
      {!file && isFetching && (
        <View style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="caption" color={colors.textMuted}>
            Loading the heat map…
          </AppText>
        </View>
      )}
      {!file && !isFetching && (
        <Banner
          tone="unassessed"
          icon="cloud-off-outline"
          message="Can’t download the heat map"
          detail="Its decay is shown and counted."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.insideCard, paddingBottom: 12 },
  loading: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
