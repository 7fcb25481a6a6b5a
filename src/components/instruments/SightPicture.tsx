import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, type StrokeProps } from 'react-native-svg';

import { colors, radii, spacing } from '@/constants/theme';
import type { ClinometerReading, SightAxis } from '@/domain/instruments/clinometer';
import { useAdapters } from '@/hooks/useAdapters';

const CROSSHAIR_PATH = 'M-100 0H-10M10 0H100M0 -44V-10M0 10V44';

/** Drawn twice, so that it shows against both sky and foliage. */
function Crosshair(): ReactElement[] {
  const layers: StrokeProps[] = [
    { stroke: colors.scrim, strokeWidth: 5 },
    { stroke: colors.surface, strokeWidth: 2 },
  ];
  return layers.map((layer) => (
    <G key={layer.strokeWidth} {...layer} fill="none" strokeLinecap="round">
      <Circle r={28} />
      <Path d={CROSSHAIR_PATH} />
    </G>
  ));
}

function TiltedPhone({ angleDeg, color }: { angleDeg: number; color: string }): ReactElement {
  return (
    <>
      <Path d="M-100 0H100" stroke={colors.borderDark} strokeWidth={2} />
      <G transform={`rotate(${-angleDeg})`}>
        <Rect x={-52} y={-6} width={104} height={12} rx={5} fill={colors.textMutedOnPrimary} />
        <Path
          d="M60 0H100M92 -6L100 0L92 6"
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </G>
    </>
  );
}

interface SightPictureProps {
  axis: SightAxis;
  hasCamera: boolean;
  reading: ClinometerReading | null;
}

export function SightPicture({ axis, hasCamera, reading }: SightPictureProps): ReactElement {
  const { CameraPreview } = useAdapters().camera;
  const isFocused = useIsFocused();
  const color = reading?.isSteady ? colors.accent : colors.surface;
  return (
    <View style={styles.picture}>
      {hasCamera && isFocused && <CameraPreview />}
      <View aria-hidden style={styles.overlay}>
        <Svg width="100%" height="100%" viewBox="-110 -110 220 220">
          {axis === 'camera' ? (
            <Crosshair />
          ) : (
            <TiltedPhone angleDeg={reading?.inclinationDeg ?? 0} color={color} />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginTop: spacing.betweenCards,
    backgroundColor: colors.surfaceDark,
    borderRadius: radii.sheet,
  },
  overlay: { width: 240, height: 240, maxHeight: '100%' },
});
