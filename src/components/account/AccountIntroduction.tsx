import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { colors } from '@/constants/theme';

interface AccountIntroductionProps {
  icon: IconName;
  text: string;
}

export function AccountIntroduction({ icon, text }: AccountIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <IconTile icon={icon} size={56} />
      <AppText color={colors.textMuted} align="center" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 10, padding: 8 },
  text: { alignSelf: 'stretch' },
});
