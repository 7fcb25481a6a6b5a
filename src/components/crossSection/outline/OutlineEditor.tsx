import { type ReactElement, useDeferredValue, useState } from 'react';

import { PolygonEditor } from '@/components/crossSection/editor/PolygonEditor';
import { usePolygonPreview } from '@/components/crossSection/editor/usePolygonPreview';
import { useCanvasSize } from '@/components/crossSection/useCanvasSize';
import type { BadgeProps } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import type { MeasuredOutline } from '@/domain/crossSection/createCrossSection';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { editOutline, replaceOutline } from '@/domain/crossSection/outlineEdits';
import { createCircularOutline } from '@/domain/crossSection/outlineShape';
import { computeBounds } from '@/domain/geometry/polygon';
import type { Bounds } from '@/domain/geometry/types';
import { formatPercent } from '@/domain/numbers';
import type { CrossSection } from '@/domain/records';
import { useDraft } from '@/hooks/useDraft';
import { useExtractedSection } from '@/hooks/useExtractedSection';
import { useSectionHistory } from '@/hooks/useSectionHistory';
import { useUnits } from '@/hooks/useUnits';

import { FitNotice } from './FitNotice';
import { OutlineFigures } from './OutlineFigures';
import { OutlineForm } from './OutlineForm';
import { OutlineLayers } from './OutlineLayers';
import { OutlineNotices } from './OutlineNotices';
import { ScanUnavailableBanner } from './ScanUnavailableBanner';
import { SectionSettings } from './SectionSettings';

/** The header, height chips, toolbar, figures and footer, and the top of the next card. */
const RESERVED_HEIGHT = 440;
const DEFAULT_SHEET_DIAMETER_CM = 80;

interface OutlineEditorProps {
  section: CrossSection;
  onReviewDecay: () => void;
}

function getCoverageBadge({ extraction }: CrossSection): BadgeProps | undefined {
  if (!extraction) return undefined;
  const label = `${formatPercent(extraction.coverage)} scanned${extraction.isEdited ? ' · Edited' : ''}`;
  return { label, tone: extraction.inferredEdgeIndices.length > 0 ? 'monitor' : 'stable' };
}

/** A blank sheet is as wide as the measured trunk. */
function computeSheetBounds(
  { outline, decayPolygons }: CrossSection,
  dbhCm: number | null,
): Bounds {
  if (outline.length > 0) return computeBounds(outline);
  return computeBounds([
    ...createCircularOutline(dbhCm || DEFAULT_SHEET_DIAMETER_CM),
    ...decayPolygons.flat(),
  ]);
}

export function OutlineEditor({ section, onReviewDecay }: OutlineEditorProps): ReactElement {
  const units = useUnits();
  const { assessment } = useDraft();
  const history = useSectionHistory(section);
  const canvasSize = useCanvasSize(RESERVED_HEIGHT);
  const { extracted, isError, retry } = useExtractedSection(
    section.extraction?.scanId,
    section.heightM,
  );
  const [isShapeSheetOpen, setShapeSheetOpen] = useState(false);
  const [preview, setPreview] = usePolygonPreview(section.outline);
  const displayedSection = preview ? { ...section, outline: preview } : section;
  const analysedSection = useDeferredValue(displayedSection);
  const heightText = formatSectionHeight(section.heightM, units);
  const openShapeSheet = (): void => setShapeSheetOpen(true);

  function saveShape(outline: MeasuredOutline): void {
    history.commit(replaceOutline(section, outline));
    setShapeSheetOpen(false);
  }

  return (
    <>
      <OutlineNotices section={section} onChange={history.commit} onPickStem={openShapeSheet} />
      <PolygonEditor
        key={section.outlineMeasuredAt}
        summary={`Outline at ${heightText}`}
        polygon={section.outline}
        preview={preview}
        bounds={computeSheetBounds(section, assessment.dbhCm)}
        canvasSize={canvasSize}
        history={history}
        badge={getCoverageBadge(section)}
        extraTool={{ label: 'Shape', icon: 'circle-outline', onPress: openShapeSheet }}
        onPreview={setPreview}
        onChange={(outline) => history.commit(editOutline(section, outline))}
        renderLayers={(viewport) => (
          <OutlineLayers
            section={displayedSection}
            slicePoints={extracted?.slicePoints}
            viewport={viewport}
          />
        )}
      />
      <OutlineFigures section={analysedSection} />
      <FitNotice section={section} onReviewDecay={onReviewDecay} />
      {isError && <ScanUnavailableBanner onRetry={retry} />}
      {Boolean(section.extraction?.inferredEdgeIndices.length) && (
        <Banner
          tone="unassessed"
          message="Dashed edges complete gaps in the scan"
          detail="Drag them to match the trunk."
        />
      )}
      <SectionSettings section={section} onChange={history.commit} />
      <Sheet
        title={`New outline at ${heightText}`}
        isOpen={isShapeSheetOpen}
        onClose={() => setShapeSheetOpen(false)}
      >
        <OutlineForm section={section} onSubmit={saveShape} />
      </Sheet>
    </>
  );
}
