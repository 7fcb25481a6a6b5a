import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { TextButton, type TextButtonProps } from './TextButton';

interface GroupHeadingProps {
  title: string;
  /** `muted` labels a group of settings rows. */
  variant?: 'strong' | 'muted';
  action?: TextButtonProps;
}

export function GroupHeading({
  title,
  variant = 'strong',
  action,
}: GroupHeadingProps): ReactElement {
  const isMuted = variant === 'muted';
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant={isMuted ? 'label' : 'heading'}
        color={isMuted ? colors.textMuted : colors.text}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 6 },
  title: { flex: 1 },
  action: { marginVertical: -12 },
});
