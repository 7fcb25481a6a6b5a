import { type ReactElement, useDeferredValue } from 'react';

import { PolygonEditor } from '@/components/crossSection/editor/PolygonEditor';
import { usePolygonPreview } from '@/components/crossSection/editor/usePolygonPreview';
import { TomogramLayers } from '@/components/crossSection/layers/TomogramLayers';
import { useCanvasSize } from '@/components/crossSection/useCanvasSize';
import { MIN_VERTEX_COUNT } from '@/domain/assessment/findSectionViolations';
import { getDrawnDecay, getImportedDecay, setDrawnDecay } from '@/domain/crossSection/decayEdits';
import { describeSectionDecay } from '@/domain/crossSection/describeSection';
import { computeBounds } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import type { SectionHistory } from '@/hooks/useSectionHistory';
import { useTomographyFile } from '@/hooks/useTomographyFile';
import { useUnits } from '@/hooks/useUnits';

import { DecayFigures } from './DecayFigures';

/** The header, area chips, toolbar, figures, hint and footer. */
const RESERVED_HEIGHT = 385;
const NEW_POLYGON: Polygon = [];

interface DecayAreaEditorProps {
  section: CrossSection;
  /** An index into the drawn decay. One past the end is a new area. */
  areaIndex: number;
  history: SectionHistory;
}

export function DecayAreaEditor({
  section,
  areaIndex,
  history,
}: DecayAreaEditorProps): ReactElement {
  const units = useUnits();
  const { data: file } = useTomographyFile(section.tomographyFileKey);
  const canvasSize = useCanvasSize(RESERVED_HEIGHT);
  const areas = getDrawnDecay(section);
  const polygon = areas.at(areaIndex) ?? NEW_POLYGON;
  const [preview, setPreview] = usePolygonPreview(polygon);

  const replaceArea = (replacements: Polygon[]): Polygon[] => [
    ...areas.slice(0, areaIndex),
    ...replacements,
    ...areas.slice(areaIndex + 1),
  ];
  const saveAreas = (editedAreas: Polygon[]): void =>
    history.commit(setDrawnDecay(section, editedAreas, new Date().toISOString()));

  const displayedSection = preview
    ? { ...section, decayPolygons: [...getImportedDecay(section), ...replaceArea([preview])] }
    : section;
  const isPreviewIncomplete = preview !== null && preview.length < MIN_VERTEX_COUNT;
  const analysedSection = useDeferredValue(isPreviewIncomplete ? section : displayedSection);

  return (
    <>
      <PolygonEditor
        summary={describeSectionDecay(section, units)}
        polygon={polygon}
        preview={preview}
        bounds={computeBounds([...section.outline, ...polygon])}
        canvasSize={canvasSize}
        history={history}
        extraTool={{
          label: 'Delete',
          accessibilityLabel: 'Delete area',
          icon: 'trash-can-outline',
          onPress: polygon.length > 0 ? () => saveAreas(replaceArea([])) : undefined,
        }}
        onPreview={setPreview}
        onChange={(editedPolygon) => saveAreas(replaceArea([editedPolygon]))}
        renderLayers={(viewport) => (
          <TomogramLayers section={displayedSection} file={file} viewport={viewport} />
        )}
      />
      <DecayFigures section={analysedSection} onChange={history.commit} />
    </>
  );
}
