import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Viewport } from '@/domain/crossSection/viewport';
import { useUnits } from '@/hooks/useUnits';

import { NorthArrow } from './NorthArrow';
import { ScaleBar, ScaleGrid } from './ScaleGrid';

interface SectionCanvasProps extends PropsWithChildren {
  viewport: Viewport;
  /** Drawn over the scale bar and north arrow. */
  overlay?: ReactNode;
}

/** An SVG with a true-to-scale grid, a scale bar and a north arrow around its children. */
export function SectionCanvas({ viewport, overlay, children }: SectionCanvasProps): ReactElement {
  const units = useUnits();
  return (
    <Svg width={viewport.width} height={viewport.height} style={styles.canvas}>
      <ScaleGrid viewport={viewport} units={units} />
      {children}
      <ScaleBar viewport={viewport} units={units} />
      <NorthArrow />
      {overlay}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
