import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DecayDrawing } from '@/components/crossSection/DecayDrawing';
import { createDotsPath, createLinePath } from '@/components/crossSection/layers/svgPaths';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/theme';
import { computeDrillPath, type WallReading } from '@/domain/crossSection/wallThickness';
import type { CrossSection } from '@/domain/records';

const HEIGHT = 210;

/** The section with the path of each drilling. */
export function WallPreview({
  section,
  readings,
}: {
  section: CrossSection;
  readings: WallReading[];
}): ReactElement {
  const drillPaths = readings.map((reading) => computeDrillPath(section, reading));
  return (
    <Card variant="flush">
      <DecayDrawing section={section} height={HEIGHT}>
        {(viewport) => (
          <>
            <Path
              d={drillPaths.map((path) => createLinePath(path, viewport)).join('')}
              stroke={colors.primary}
              strokeWidth={3}
            />
            <Path
              d={createDotsPath(drillPaths.flat(), viewport)}
              stroke={colors.primary}
              strokeWidth={8}
              strokeLinecap="round"
            />
          </>
        )}
      </DecayDrawing>
    </Card>
  );
}
