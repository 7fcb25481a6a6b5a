import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { colors, tones } from '@/constants/theme';
import type { Coverage, SectorState } from '@/domain/capture/coverage';

export interface CoverageRingProps {
  coverage: Coverage;
  /** The figure in the middle. */
  value: string;
  /** The spoken summary. */
  label: string;
}

const SIZE = 92;
const INNER_RADIUS = 33;
const OUTER_RADIUS = 42;
const TICK_WIDTH = 3.6;

const SECTOR_COLORS: Record<SectorState, string> = {
  unseen: colors.highlightOnDark,
  needsFoot: tones.monitor.fill,
  needsBreastHeight: tones.monitor.fill,
  covered: colors.accent,
};

/** The trunk from above. The walk starts at the bottom, and a white tick marks the user. */
export function CoverageRing({ coverage, value, label }: CoverageRingProps): ReactElement {
  const { sectors, currentSectorIndex } = coverage;
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={[-SIZE / 2, -SIZE / 2, SIZE, SIZE].join(' ')}
        style={StyleSheet.absoluteFill}
      >
        {sectors.map((state, sectorIndex) => {
          const angleRad = (2 * Math.PI * sectorIndex) / sectors.length;
          return (
            <Line
              key={sectorIndex}
              x1={INNER_RADIUS * Math.sin(angleRad)}
              y1={INNER_RADIUS * Math.cos(angleRad)}
              x2={OUTER_RADIUS * Math.sin(angleRad)}
              y2={OUTER_RADIUS * Math.cos(angleRad)}
              stroke={
                sectorIndex === currentSectorIndex ? colors.textOnPrimary : SECTOR_COLORS[state]
              }
              strokeWidth={TICK_WIDTH}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      <AppText variant="heading" color={colors.textOnPrimary} maxFontSizeMultiplier={1}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
