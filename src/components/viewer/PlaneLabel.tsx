import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { STATUS_ICONS } from '@/components/ui/StatusBadge';
import { colors, fonts, radii, sizes } from '@/constants/theme';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { CrossSection } from '@/domain/records';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';
import { describeSectionPlane } from '@/domain/viewer/describePlanes';
import { PREVIEW_SECTION_ID } from '@/domain/viewer/slicePreview';
import { LABEL_COLUMN_WIDTH_PX } from '@/domain/viewer/views';
import { useUnits } from '@/hooks/useUnits';

import type { DragTarget } from './OrbitGestureArea';
import { getSectionColor } from './sectionColor';

interface PlaneLabelProps {
  section: CrossSection;
  centerY: number;
  isSelected: boolean;
  /** Makes the label a handle for its plane. */
  dragTarget: DragTarget | undefined;
  onPress: () => void;
}

const RIGHT_MARGIN = 8;

export function PlaneLabel({
  section,
  centerY,
  isSelected,
  dragTarget,
  onPress,
}: PlaneLabelProps): ReactElement {
  const units = useUnits();
  const [isPressed, setIsPressed] = useState(false);
  // `dragTarget` follows the plane's height, while a translation is relative to the drag's start.
  const [activeTarget] = useState(() => createStore<DragTarget | undefined>(() => undefined));
  const { heightM, safetyFactor } = section;
  const isPreview = section.id === PREVIEW_SECTION_ID;
  const heightText = formatSectionHeight(heightM, units);
  const color = getSectionColor(section);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(dragTarget !== undefined)
    .onStart(() => activeTarget.setState(dragTarget, true))
    .onUpdate(({ translationY }) => activeTarget.getState()?.onMove(translationY))
    .onEnd(({ translationY }) => activeTarget.getState()?.onRelease(translationY));

  // A Pressable could also fire at the end of a drag, which would close the preview.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onPress())
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="radio"
        aria-label={isPreview ? `Slice at ${heightText}` : describeSectionPlane(section, units)}
        aria-checked={isSelected}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onPress()}
        style={[
          styles.touchTarget,
          { top: centerY - sizes.touchTarget / 2 },
          isPressed && styles.pressed,
        ]}
      >
        <View style={[styles.pill, { borderColor: color }, isSelected && styles.selectedPill]}>
          <Icon
            name={isPreview ? 'arrow-up-down' : STATUS_ICONS[getTreeStatus(safetyFactor)]}
            size={14}
            color={color}
          />
          <AppText variant="caption" color={colors.textOnPrimary}>
            {heightText}
          </AppText>
          {safetyFactor !== null && (
            <AppText variant="caption" color={colors.textOnPrimary} style={styles.factor}>
              {formatSafetyFactor(safetyFactor)}
            </AppText>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  touchTarget: {
    position: 'absolute',
    right: RIGHT_MARGIN,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    minWidth: LABEL_COLUMN_WIDTH_PX - RIGHT_MARGIN,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 7,
    backgroundColor: colors.backgroundDark,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  selectedPill: { minHeight: 34, backgroundColor: colors.borderDark, borderWidth: 2 },
  factor: { fontFamily: fonts.extraBold },
});
