import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii, tones } from '@/constants/theme';

/** Marks the urgent priority in the corner of a pin or cluster. */
export function UrgentFlag(): ReactElement {
  return (
    <View style={styles.flag}>
      <Icon name="flag" size={12} color={colors.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.critical.text,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
});
