import { type ReactElement, useDeferredValue, useState } from 'react';

import { EditorToolbar } from '@/components/crossSection/editor/EditorToolbar';
import { useCanvasSize } from '@/components/crossSection/useCanvasSize';
import { NumberField } from '@/components/forms/NumberField';
import { Card } from '@/components/ui/Card';
import { updateReferenceChoice } from '@/domain/crossSection/referenceChoice';
import { centreTomogram, moveTomogram } from '@/domain/crossSection/tomogramEdits';
import type { CrossSection } from '@/domain/records';
import { useSectionHistory } from '@/hooks/useSectionHistory';

import { AlignmentCanvas } from './AlignmentCanvas';
import { DecayFigures } from './DecayFigures';

/** The header, toolbar, figures, bearing field and footer. */
const RESERVED_HEIGHT = 440;
const ROTATION_STEP_DEG = 5;

export function TomogramAlignment({ section }: { section: CrossSection }): ReactElement {
  const history = useSectionHistory(section);
  const canvasSize = useCanvasSize(RESERVED_HEIGHT);
  const [preview, setPreview] = useState<CrossSection | null>(null);
  const displayedSection = preview ?? section;
  const analysedSection = useDeferredValue(displayedSection);
  const rotationDeg = displayedSection.tomogram?.rotationDeg ?? 0;
  const commit = (movedSection: CrossSection): void =>
    history.commit(updateReferenceChoice(movedSection));
  const rotateBy = (angleDeg: number): void => commit(moveTomogram(section, [0, 0], angleDeg));

  function commitPreview(): void {
    setPreview(null);
    commit(displayedSection);
  }

  return (
    <>
      <Card variant="flush">
        <AlignmentCanvas
          section={displayedSection}
          size={canvasSize}
          onMove={(offsetM, angleDeg) =>
            setPreview((current) => moveTomogram(current ?? section, offsetM, angleDeg))
          }
          onMoveEnd={commitPreview}
          onNudge={(offsetM) => commit(moveTomogram(section, offsetM, 0))}
        />
        <EditorToolbar
          tools={[
            { label: 'Undo', icon: 'undo', onPress: history.undo },
            { label: 'Redo', icon: 'redo', onPress: history.redo },
            {
              label: 'Left',
              accessibilityLabel: 'Turn left',
              icon: 'rotate-left',
              onPress: () => rotateBy(-ROTATION_STEP_DEG),
            },
            {
              label: 'Right',
              accessibilityLabel: 'Turn right',
              icon: 'rotate-right',
              onPress: () => rotateBy(ROTATION_STEP_DEG),
            },
            {
              label: 'Centre',
              icon: 'image-filter-center-focus',
              onPress: () => commit(centreTomogram(section)),
            },
          ]}
        />
      </Card>
      <DecayFigures section={analysedSection} onChange={commit} />
      <Card>
        <NumberField
          label="Bearing of the top of the file"
          hint="Drag to move it, and twist two fingers to turn it."
          unitSymbol="°"
          placeholder="0"
          maxDecimalCount={0}
          value={rotationDeg === 0 ? null : rotationDeg}
          onChange={(bearingDeg) => rotateBy((bearingDeg ?? 0) - rotationDeg)}
        />
      </Card>
    </>
  );
}
