import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { colors } from '@/constants/theme';
import type { SyncStatus } from '@/services/sync/syncStatus';

import { SyncStatusIcon } from './SyncStatusIcon';

export function SyncStatusPanel({ status }: { status: SyncStatus }): ReactElement {
  return (
    <HeaderPanel>
      <View accessible role="status" aria-live="polite" style={styles.row}>
        <SyncStatusIcon kind={status.kind} size={36} />
        <View style={styles.texts}>
          <AppText variant="figure" color={colors.textOnPrimary}>
            {status.label}
          </AppText>
          <AppText variant="caption" color={colors.textMutedOnPrimary}>
            {status.description}
          </AppText>
        </View>
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
