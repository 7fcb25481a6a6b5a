import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors, shadows } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import type { Confirmation } from '@/hooks/useFeedback';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

export interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  useBackButton(() => onAnswer(false));
  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => onAnswer(false)}
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Card variant="dark" style={styles.dialog}>
        <IconTile
          icon={isDestructive ? 'alert-outline' : 'help-circle-outline'}
          tone={isDestructive ? 'critical' : 'primary'}
          size={52}
        />
        <AppText role="heading" variant="figure" color={colors.textOnPrimary} align="center">
          {title}
        </AppText>
        <ScrollView alwaysBounceVertical={false} style={styles.message}>
          <AppText color={colors.textMutedOnPrimary} align="center">
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'accent'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="onDark" onPress={() => onAnswer(false)} />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    alignItems: 'center',
    padding: 22,
    boxShadow: shadows.floating,
  },
  message: { flexGrow: 0, alignSelf: 'stretch' },
  buttons: { alignSelf: 'stretch', gap: 8, marginTop: 8 },
});
