import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';
import { colors, radii, tones } from '@/constants/theme';
import type { RangeFinderState } from '@/services/instruments/rangeFinderSource';

import { describeConnection } from './connectionStatus';

interface InstrumentStatusRowProps {
  state: RangeFinderState;
  action: TextButtonProps;
}

export function InstrumentStatusRow({ state, action }: InstrumentStatusRowProps): ReactElement {
  const { instrument, connectionStatus } = state;
  const { label, tone } = describeConnection(state);
  const isConnected = connectionStatus === 'connected';
  return (
    <View style={styles.row}>
      <IconTile
        icon={isConnected ? 'bluetooth-connect' : 'bluetooth'}
        tone={isConnected ? 'primary' : 'unassessed'}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="bodyStrong">{instrument?.driver.modelName ?? 'No instrument'}</AppText>
        <View style={styles.status}>
          {instrument && <View style={[styles.dot, { backgroundColor: tones[tone].fill }]} />}
          <AppText variant="caption" color={colors.textMuted} style={styles.texts}>
            {instrument ? label : 'Laser or altimeter'}
          </AppText>
        </View>
      </View>
      <TextButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 7 },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
