import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StrengthChangeBanner } from '@/components/history/StrengthChangeBanner';
import { ResultDetails } from '@/components/result/ResultDetails';
import type { ResultProps } from '@/components/result/resultProps';
import { ResultSummary } from '@/components/result/ResultSummary';
import { SignatureBanner } from '@/components/result/SignatureBanner';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { colors, radii, spacing } from '@/constants/theme';
import { formatTreeTitle } from '@/domain/inventory/describeTree';

/** The result screen at its full height, without controls. */
export function ResultImage({ tree, assessment }: ResultProps): ReactElement {
  // Photos load asynchronously and may need a connection. The PDF report has them.
  const health = { ...assessment.health, photos: [] };
  return (
    <View style={styles.image}>
      <View style={styles.header}>
        <View>
          <AppText variant="heading" color={colors.textOnPrimary} align="center">
            {formatTreeTitle(tree)}
          </AppText>
          <AppText variant="caption" color={colors.textMutedOnPrimary} align="center">
            {[`Assessment ${assessment.sequence}`, tree.siteName].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <ResultSummary assessment={assessment} />
      </View>
      <View style={styles.details}>
        {assessment.state === 'final' ? (
          <SignatureBanner assessment={assessment} />
        ) : (
          <Banner icon="pencil-outline" message="Draft: this assessment is not final" />
        )}
        <StrengthChangeBanner tree={tree} assessment={assessment} />
        <ResultDetails assessment={{ ...assessment, health }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: colors.background },
  header: {
    gap: 12,
    padding: 20,
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  details: { gap: spacing.betweenCards, padding: spacing.screenEdge },
});
