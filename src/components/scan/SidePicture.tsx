import type { ReactElement } from 'react';

import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { ScanPreview } from '@/domain/scan/previews';
import { useUnits } from '@/hooks/useUnits';

import { LevelMark } from './LevelMark';
import { PictureFrame } from './PictureFrame';
import { SketchPane, type SketchView } from './SketchPane';

const WHOLE_VIEW_PADDING = 14;

/** The whole scan beside its trunk base, with the ground level and the section heights. */
export function SidePicture({ preview }: { preview: ScanPreview }): ReactElement {
  const units = useUnits();
  const { sketches, findings } = preview;

  function renderLevels(view: SketchView): ReactElement {
    return (
      <>
        {findings.sections.map(({ heightM }) => (
          <LevelMark
            key={heightM}
            view={view}
            heightM={heightM}
            label={formatSectionHeight(heightM, units)}
          />
        ))}
        <LevelMark view={view} heightM={0} label="Ground" isGround />
      </>
    );
  }

  const subject = findings.crown
    ? `a tree ${units.formatQuantity('length', findings.crown.heightM)} tall`
    : 'a trunk';
  return (
    <PictureFrame accessible role="img" aria-label={`Side view of the scan, showing ${subject}`}>
      {sketches.whole && <SketchPane sketch={sketches.whole} padding={WHOLE_VIEW_PADDING} />}
      <SketchPane sketch={sketches.base} renderMarks={renderLevels} />
    </PictureFrame>
  );
}
