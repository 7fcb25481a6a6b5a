import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import type { Assessment } from '@/domain/records';
import { findMeasuredShape } from '@/domain/viewer/measuredShape';
import { formatRgbColor } from '@/domain/viewer/palette';
import { sketchTree } from '@/domain/viewer/sketchTree';

const SIZE = 116;

interface ModelThumbnailProps {
  assessment: Assessment;
  onPress: () => void;
}

/** A button that shows the tree in its measured proportions. It needs no scan file and no GL. */
export function ModelThumbnail({ assessment, onPress }: ModelThumbnailProps): ReactElement {
  return (
    <Touchable aria-label="Open the 3D view" onPress={onPress} style={styles.tile}>
      <TreeSketch assessment={assessment} />
      <View style={styles.badge}>
        <Icon name="rotate-3d-variant" size={14} color={colors.textOnPrimary} />
        <AppText variant="badge" color={colors.textOnPrimary}>
          3D
        </AppText>
      </View>
    </Touchable>
  );
}

function TreeSketch({ assessment }: { assessment: Assessment }): ReactElement {
  const shape = findMeasuredShape(assessment);
  if (!shape) return <Icon name="tree-outline" size={56} color={colors.accent} />;
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      {sketchTree(shape, SIZE).map(({ path, color, width }, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={formatRgbColor(color)}
          strokeWidth={width}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.backgroundDark,
    borderRadius: radii.card,
  },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 3,
    backgroundColor: colors.borderDark,
    borderRadius: radii.badge,
  },
});
