import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { colors } from '@/constants/theme';
import { formatCount, formatNumber, inflectNoun } from '@/domain/numbers';

interface ExportOverviewProps {
  treeCount: number;
  assessmentCount: number;
  imageCount: number;
}

export function ExportOverview({
  treeCount,
  assessmentCount,
  imageCount,
}: ExportOverviewProps): ReactElement {
  const figures = [
    { count: treeCount, noun: 'Tree' },
    { count: assessmentCount, noun: 'Assessment' },
    { count: imageCount, noun: 'Image' },
  ];
  return (
    <HeaderPanel>
      <View style={styles.figures}>
        {figures.map(({ count, noun }) => (
          <View
            key={noun}
            accessible
            role="group"
            aria-label={formatCount(count, noun)}
            style={styles.figure}
          >
            <AppText variant="subtitle" color={colors.textOnPrimary}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color={colors.textMutedOnPrimary}>
              {inflectNoun(count, noun)}
            </AppText>
          </View>
        ))}
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', marginVertical: -4 },
  figure: { flexGrow: 1, alignItems: 'center' },
});
