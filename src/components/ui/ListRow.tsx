import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Muted text before the chevron. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not hold a control when `onPress` is set. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  /** Defaults to the row's title, subtitle and value. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'critical' : tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? tones.critical.text : colors.text}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={colors.textMuted}>
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="caption" color={colors.textMuted} align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {hasChevron ? <Icon name="chevron-right" color={colors.iconMuted} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 9 },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
