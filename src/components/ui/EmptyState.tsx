import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
  isOnDark?: boolean;
}

/** A centred empty, error or permission state. Its children are the actions that resolve it. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  isOnDark = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} size={76} /> : illustration}
      <AppText
        role="heading"
        variant="subtitle"
        color={isOnDark ? colors.textOnPrimary : colors.text}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText
        color={isOnDark ? colors.textMutedOnPrimary : colors.textMuted}
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  title: { marginTop: 16 },
  message: { maxWidth: 320, marginTop: 6 },
  actions: { width: '100%', maxWidth: 270, gap: 8, marginTop: 20 },
});
