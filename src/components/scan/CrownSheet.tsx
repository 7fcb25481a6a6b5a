import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { isCrownCropped, type CrownDimensions } from '@/domain/pointCloud/measureCrown';
import type { ScanPreview } from '@/domain/scan/previews';
import { sketchCrownFromAbove } from '@/domain/scan/sketchScan';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

import { PictureFrame } from './PictureFrame';
import { SketchPane } from './SketchPane';

const PICTURE_PADDING = 14;

function describeOffer(crown: CrownDimensions, units: UnitFormatter): string {
  const height = `Use ${units.formatQuantity('length', crown.heightM)} tall`;
  if (crown.crownWidthXM === null || isCrownCropped(crown)) return height;
  return `${height} and ${units.formatQuantity('length', crown.crownWidthXM)} wide`;
}

interface CrownSheetProps {
  crown: CrownDimensions;
  preview: ScanPreview;
  isOpen: boolean;
  onClose: () => void;
  onAnswer: (isWhole: boolean) => void;
}

function CrownPicture({
  crown,
  preview,
}: Pick<CrownSheetProps, 'crown' | 'preview'>): ReactElement {
  const { model, sketches } = preview;
  return (
    <PictureFrame accessible role="img" aria-label="The scanned crown from the side and from above">
      {sketches.whole && <SketchPane sketch={sketches.whole} padding={PICTURE_PADDING} />}
      <SketchPane
        sketch={sketchCrownFromAbove(model, crown.crownBaseM)}
        padding={PICTURE_PADDING}
      />
    </PictureFrame>
  );
}

/** A slightly cropped crown looks like a smaller whole one, so only the user can tell them apart. */
export function CrownSheet({
  crown,
  preview,
  onAnswer,
  ...sheetProps
}: CrownSheetProps): ReactElement {
  const units = useUnits();
  const isCropped = isCrownCropped(crown);
  return (
    <Sheet
      title={isCropped ? 'Is the treetop in the scan?' : 'Is this the whole crown?'}
      {...sheetProps}
    >
      <AppText color={colors.textMuted}>
        If {isCropped ? 'the top' : 'the top or a side'} is missing, the tree will seem safer than
        it really is.
      </AppText>
      <CrownPicture crown={crown} preview={preview} />
      <View>
        <ListRow
          icon="tree-outline"
          title={isCropped ? 'Yes, it reaches the top' : 'Yes, and only this tree'}
          subtitle={describeOffer(crown, units)}
          onPress={() => onAnswer(true)}
        />
        <ListRow
          icon="ruler"
          title="No, or I’m not sure"
          subtitle="Use the trunk only"
          onPress={() => onAnswer(false)}
        />
      </View>
    </Sheet>
  );
}
