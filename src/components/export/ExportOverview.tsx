import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { colors } from '@/constants/theme';
import { formatNumber } from '@/domain/numbers';

/** Shows each of `counts` above its key. */
export function ExportOverview({ counts }: { counts: Record<string, number> }): ReactElement {
  return (
    <HeaderPanel>
      <View style={styles.figures}>
        {Object.entries(counts).map(([label, count]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={styles.figure}
          >
            <AppText variant="subtitle" color={colors.textOnPrimary}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color={colors.textMutedOnPrimary}>
              {label}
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
