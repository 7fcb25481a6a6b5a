import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { MeasuredView, type Size } from '@/components/ui/MeasuredView';

import { GridBackground } from './GridBackground';

interface DiagramCardProps {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height: number;
  /** Returns the SVG elements, in points. */
  children: (size: Size) => ReactNode;
}

export function DiagramCard({ summary, height, children }: DiagramCardProps): ReactElement {
  return (
    <Card variant="flush">
      <MeasuredView accessible role="img" aria-label={summary} style={{ height }}>
        {(size) => (
          <Svg {...size}>
            <GridBackground {...size} />
            {children(size)}
          </Svg>
        )}
      </MeasuredView>
    </Card>
  );
}
