import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes } from '@/constants/theme';

import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isOnDark?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isOnDark = false,
}: SegmentedControlProps<Value>): ReactElement {
  const unselectedColor = isOnDark ? colors.textMutedOnPrimary : colors.textMuted;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOnDark && styles.darkTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="control"
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                color={isSelected ? colors.primary : unselectedColor}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    backgroundColor: colors.track,
    borderRadius: radii.control,
  },
  darkTrack: { backgroundColor: colors.decorationOnDark },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: 4 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 7, borderRadius: 11 },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
});
