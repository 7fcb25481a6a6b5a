import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { MeasuredView, type Size } from '@/components/ui/MeasuredView';
import { colors } from '@/constants/theme';
import {
  fitSketch,
  PATH_UNITS_PER_METRE,
  type Sketch,
  type SketchProjection,
} from '@/domain/scan/sketch';

const DOT_SIZE = 1.3;

export type SketchView = SketchProjection & Size;

interface SketchPaneProps {
  sketch: Sketch;
  padding?: number;
  /** Returns SVG elements to draw over the dots. */
  renderMarks?: (view: SketchView) => ReactNode;
  /** Returns absolutely positioned views. */
  renderOverlay?: (view: SketchView) => ReactNode;
}

/** Draws a sketch of a scan on a dark ground, filling its parent. */
export function SketchPane({
  sketch,
  padding = 0,
  renderMarks,
  renderOverlay,
}: SketchPaneProps): ReactElement {
  const glowId = useId();

  function renderContent(size: Size): ReactElement {
    const view = { ...size, ...fitSketch(sketch.bounds, size, padding) };
    const scale = view.pointsPerMetre / PATH_UNITS_PER_METRE;
    const [originX, originY] = view.project([0, 0]);
    return (
      <>
        <Svg {...size} aria-hidden>
          <Defs>
            <RadialGradient id={glowId} cx="50%" cy="55%" r="65%">
              <Stop offset={0} stopColor={colors.glowDark} />
              <Stop offset={1} stopColor={colors.backgroundDark} />
            </RadialGradient>
          </Defs>
          <Rect {...size} fill={`url(#${glowId})`} />
          <G transform={`translate(${originX} ${originY}) scale(${scale})`}>
            {sketch.layers.map(({ path, isBark, brightness }, index) => (
              <Path
                key={index}
                d={path}
                fill="none"
                stroke={isBark ? colors.wood : colors.accent}
                strokeOpacity={brightness}
                strokeWidth={DOT_SIZE / scale}
                strokeLinecap="round"
              />
            ))}
          </G>
          {renderMarks?.(view)}
        </Svg>
        {renderOverlay?.(view)}
      </>
    );
  }

  return <MeasuredView style={styles.pane}>{renderContent}</MeasuredView>;
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.backgroundDark },
});
