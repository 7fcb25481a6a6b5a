import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  stable: 'check-circle-outline',
  monitor: 'alert-outline',
  critical: 'alert-circle-outline',
  unassessed: 'information-outline',
};

interface BannerProps {
  message: string;
  /** A second, lighter line, such as the cause of an error. */
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Omit<TextButtonProps, 'color'>;
}

export function Banner({
  message,
  detail,
  tone = 'monitor',
  icon,
  action,
}: BannerProps): ReactElement {
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={text} />
      <View accessible role={tone === 'critical' ? 'alert' : undefined} style={styles.texts}>
        <AppText variant="label" color={text}>
          {message}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color={text}>
            {detail}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radii.control,
  },
  texts: { flex: 1, gap: 2, paddingVertical: 12 },
});
