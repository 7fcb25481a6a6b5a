import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { SectionCanvas } from '@/components/crossSection/layers/SectionCanvas';
import { createDotsPath, createLinePath } from '@/components/crossSection/layers/svgPaths';
import { TomogramLayers } from '@/components/crossSection/layers/TomogramLayers';
import { Card } from '@/components/ui/Card';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { colors } from '@/constants/theme';
import { describeSectionDecay } from '@/domain/crossSection/describeSection';
import { fitViewport } from '@/domain/crossSection/viewport';
import { computeDrillPath, type WallReading } from '@/domain/crossSection/wallThickness';
import { computeBounds } from '@/domain/geometry/polygon';
import type { CrossSection } from '@/domain/records';
import { useTomographyFile } from '@/hooks/useTomographyFile';
import { useUnits } from '@/hooks/useUnits';

const HEIGHT = 210;
const PADDING = 18;

/** The section with the path of each drilling. */
export function WallPreview({
  section,
  readings,
}: {
  section: CrossSection;
  readings: WallReading[];
}): ReactElement {
  const units = useUnits();
  const { data: file } = useTomographyFile(section.tomographyFileKey);
  const drillPaths = readings.map((reading) => computeDrillPath(section, reading));
  return (
    <Card variant="flush">
      <MeasuredView
        accessible
        role="img"
        aria-label={describeSectionDecay(section, units)}
        style={{ height: HEIGHT }}
      >
        {(size) => {
          const viewport = fitViewport(computeBounds(section.outline), size, PADDING);
          return (
            <SectionCanvas viewport={viewport}>
              <TomogramLayers section={section} file={file} viewport={viewport} />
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
            </SectionCanvas>
          );
        }}
      </MeasuredView>
    </Card>
  );
}
