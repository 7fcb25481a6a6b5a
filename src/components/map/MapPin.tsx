import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, type Tone, tones } from '@/constants/theme';

import { UrgentFlag } from './UrgentFlag';

/** The pin's touch target. Its tip is at `anchorY`. */
export const PIN_LAYOUT = { width: 48, height: 50, anchorY: 48 / 50 };

const PIN_PATH = 'M24 48C17 39 8 31 8 21a16 16 0 0 1 32 0c0 10-9 18-16 27Z';

interface MapPinProps {
  tone: Tone;
  icon: IconName;
  isUrgent?: boolean;
}

export function MapPin({ tone, icon, isUrgent = false }: MapPinProps): ReactElement {
  return (
    <View>
      <Svg width={PIN_LAYOUT.width} height={PIN_LAYOUT.height}>
        <Path
          d={PIN_PATH}
          fill={tones[tone].fill}
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={colors.surface} />
      </View>
      {isUrgent && <UrgentFlag />}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    width: PIN_LAYOUT.width,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
