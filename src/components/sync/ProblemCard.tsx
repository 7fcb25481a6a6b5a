import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { colors, type Tone } from '@/constants/theme';

interface ProblemCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Explains one sync problem. Its children are the buttons that resolve it. */
export function ProblemCard({
  icon,
  tone,
  title,
  message,
  children,
}: ProblemCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View accessible style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {message}
          </AppText>
        </View>
      </View>
      {Boolean(children) && <ButtonRow>{children}</ButtonRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
});
