import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Viewport } from '@/domain/crossSection/viewport';
import { useUnits } from '@/hooks/useUnits';

import { NorthArrow } from './NorthArrow';
import { ScaleBar, ScaleGrid } from './ScaleGrid';

/** An SVG with a true-to-scale grid, a scale bar and a north arrow around its children. */
export function SectionCanvas({
  viewport,
  children,
}: PropsWithChildren<{ viewport: Viewport }>): ReactElement {
  const units = useUnits();
  return (
    <Svg width={viewport.width} height={viewport.height} style={styles.canvas}>
      <ScaleGrid viewport={viewport} units={units} />
      {children}
      <ScaleBar viewport={viewport} units={units} />
      <NorthArrow />
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
