import { greatest } from 'd3-array';
import type { ReactElement } from 'react';

import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { Card } from '@/components/ui/Card';
import { getImportedDecay } from '@/domain/crossSection/decayEdits';
import { describeAbsentDecay } from '@/domain/crossSection/describeSection';
import { projectPoint, type Viewport } from '@/domain/crossSection/viewport';
import { computeArea, computeBounds, computeCentroid } from '@/domain/geometry/polygon';
import type { CrossSection } from '@/domain/records';
import { placePolygon } from '@/domain/tomography/placement';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';
import { useTomographyFile } from '@/hooks/useTomographyFile';

import { TomogramLegend } from './decay/TomogramLegend';
import { DecayDrawing } from './DecayDrawing';

/** In square points. On a smaller decay area the label would hide the heat map. */
const MIN_LABELLED_AREA = 7000;
/** Hangs the label below a gap, which it could otherwise hide. */
const GAP_LABEL_OFFSET = 11;

interface TomogramViewProps {
  section: CrossSection;
  /** Of the drawing, without the legend. */
  height?: number;
}

interface DecayLabelProps {
  section: CrossSection;
  file: TomographyFile | undefined;
  viewport: Viewport;
}

function DecayLabel({ section, file, viewport }: DecayLabelProps): ReactElement | null {
  const gap = greatest(file?.gaps ?? [], computeArea);
  if (gap && section.tomogram?.hasReadingGap) {
    const { minX, maxX, minY } = computeBounds(placePolygon(gap, section.tomogram));
    const [x, y] = projectPoint([(minX + maxX) / 2, minY], viewport);
    return <DiagramLabel text="No readings" x={x} y={y + GAP_LABEL_OFFSET} />;
  }
  if (section.decayPolygons.length === 0) {
    const text = describeAbsentDecay(section);
    return <DiagramLabel text={text} x={viewport.width / 2} y={viewport.height / 2} />;
  }
  const decay = greatest(getImportedDecay(section), computeArea);
  if (!decay || computeArea(decay) * viewport.scale ** 2 < MIN_LABELLED_AREA) return null;
  const [x, y] = projectPoint(computeCentroid(decay), viewport);
  return <DiagramLabel text="Decay" x={x} y={y} />;
}

/** A read-only card of a section's decay, with the legend of its heat map. */
export function TomogramView({ section, height = 290 }: TomogramViewProps): ReactElement {
  const { data: file } = useTomographyFile(section.tomographyFileKey);
  return (
    <Card variant="flush">
      <DecayDrawing section={section} height={height}>
        {(viewport) => <DecayLabel section={section} file={file} viewport={viewport} />}
      </DecayDrawing>
      <TomogramLegend section={section} />
    </Card>
  );
}
