import type { ReactElement, ReactNode } from 'react';

import { MeasuredView } from '@/components/ui/MeasuredView';
import { describeSectionDecay } from '@/domain/crossSection/describeSection';
import { fitViewport, type Viewport } from '@/domain/crossSection/viewport';
import { computeBounds } from '@/domain/geometry/polygon';
import type { CrossSection } from '@/domain/records';
import { useTomographyFile } from '@/hooks/useTomographyFile';
import { useUnits } from '@/hooks/useUnits';

import { SectionCanvas } from './layers/SectionCanvas';
import { TomogramLayers } from './layers/TomogramLayers';

const PADDING = 22;

interface DecayDrawingProps {
  section: CrossSection;
  height: number;
  /** Returns further SVG layers. */
  children: (viewport: Viewport) => ReactNode;
}

/** A full-width drawing of a section's decay, over its heat map where it has one. */
export function DecayDrawing({ section, height, children }: DecayDrawingProps): ReactElement {
  const summary = describeSectionDecay(section, useUnits());
  const { data: file } = useTomographyFile(section.tomographyFileKey);
  return (
    <MeasuredView accessible role="img" aria-label={summary} style={{ height }}>
      {(size) => {
        const viewport = fitViewport(computeBounds(section.outline), size, PADDING);
        return (
          <SectionCanvas viewport={viewport}>
            <TomogramLayers section={section} file={file} viewport={viewport} />
            {children(viewport)}
          </SectionCanvas>
        );
      }}
    </MeasuredView>
  );
}
