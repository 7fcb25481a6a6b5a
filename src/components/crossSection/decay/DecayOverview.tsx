import { type ReactElement, useState } from 'react';

import { TomogramView } from '@/components/crossSection/TomogramView';
import { useCanvasSize } from '@/components/crossSection/useCanvasSize';
import { Sheet } from '@/components/ui/Sheet';
import type { CrossSection } from '@/domain/records';
import { useDraftSections } from '@/hooks/useDraftSections';
import { useTomographyFile } from '@/hooks/useTomographyFile';
import { useTomographyImport } from '@/hooks/useTomographyImport';

import { DecayFigures } from './DecayFigures';
import { DecayNotices } from './DecayNotices';
import { DecaySources } from './DecaySources';
import { GapOptions } from './GapOptions';
import { ImportStatus } from './ImportStatus';
import { ReferenceForm } from './ReferenceForm';
import { TomogramLegend } from './TomogramLegend';
import { TomogramNotices } from './TomogramNotices';

/** The header, height chips, legend, figures, file row and footer. */
const RESERVED_HEIGHT = 480;

/** One section of the Tomography step. Its outline must be valid. */
export function DecayOverview({ section }: { section: CrossSection }): ReactElement {
  const { saveSection } = useDraftSections();
  const tomographyImport = useTomographyImport(section.id);
  const { data: file } = useTomographyFile(section.tomographyFileKey);
  const canvasSize = useCanvasSize(RESERVED_HEIGHT);
  const [openSheet, setOpenSheet] = useState<'reference' | 'gap' | null>(null);
  const openReferenceSheet = (): void => setOpenSheet('reference');
  const closeSheet = (): void => setOpenSheet(null);
  const { tomogram } = section;
  const hasFigures =
    section.decayPolygons.length > 0 || (tomogram !== null && !tomogram.isReferenceChoicePending);

  function saveChoice(editedSection: CrossSection): void {
    saveSection(editedSection);
    closeSheet();
  }

  return (
    <>
      <DecayNotices section={section} onChange={saveSection} />
      {tomogram && (
        <TomogramNotices
          section={section}
          tomogram={tomogram}
          onChooseReference={openReferenceSheet}
          onClassifyGap={() => setOpenSheet('gap')}
        />
      )}
      <TomogramView section={section} height={canvasSize.height} />
      {hasFigures && <DecayFigures section={section} onChange={saveSection} />}
      <ImportStatus {...tomographyImport} />
      {tomographyImport.progress === null && (
        <DecaySources
          section={section}
          onChange={saveSection}
          onImport={tomographyImport.startImport}
          onChooseReference={openReferenceSheet}
        />
      )}
      <Sheet title="Sound-wood velocity" isOpen={openSheet === 'reference'} onClose={closeSheet}>
        {file && tomogram ? (
          <ReferenceForm section={section} tomogram={tomogram} file={file} onSave={saveChoice} />
        ) : (
          <TomogramLegend section={section} />
        )}
      </Sheet>
      <Sheet title="What is in the gap?" isOpen={openSheet === 'gap'} onClose={closeSheet}>
        {file ? (
          <GapOptions section={section} file={file} onSave={saveChoice} />
        ) : (
          <TomogramLegend section={section} />
        )}
      </Sheet>
    </>
  );
}
