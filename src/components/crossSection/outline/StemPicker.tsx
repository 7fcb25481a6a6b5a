import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { BarkLayer } from '@/components/crossSection/layers/BarkLayer';
import { SlicePointsLayer } from '@/components/crossSection/layers/SlicePointsLayer';
import { WoodLayer } from '@/components/crossSection/layers/WoodLayer';
import { DiagramCard } from '@/components/illustrations/DiagramCard';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Size } from '@/components/ui/MeasuredView';
import { colors } from '@/constants/theme';
import { computeMeanDiameterCm } from '@/domain/crossSection/outlineShape';
import { fitViewport, projectPoint } from '@/domain/crossSection/viewport';
import { computeBounds, computeCentroid } from '@/domain/geometry/polygon';
import { formatCount, formatPercent } from '@/domain/numbers';
import type { ExtractedSection, ExtractedStem } from '@/domain/pointCloud/types';
import { useUnits } from '@/hooks/useUnits';

export const SLICE_DRAWING_HEIGHT = 170;
const PADDING = 16;

interface StemPickerProps {
  extracted: ExtractedSection;
  stemIndex: number;
  onSelect: (stemIndex: number) => void;
}

function SliceDrawing({
  extracted: { stems, slicePoints },
  stemIndex,
  size,
}: Omit<StemPickerProps, 'onSelect'> & { size: Size }): ReactElement {
  const framedPoints = stems.length > 0 ? stems.flatMap(({ outline }) => outline) : slicePoints;
  const viewport = fitViewport(computeBounds(framedPoints), size, PADDING);
  return (
    <>
      {stems.map(({ outline, inferredEdgeIndices }, index) => {
        const [x, y] = projectPoint(computeCentroid(outline), viewport);
        return (
          <G key={index}>
            {index === stemIndex && <WoodLayer outline={outline} viewport={viewport} />}
            <BarkLayer
              outline={outline}
              viewport={viewport}
              strokeWidth={2}
              inferredEdgeIndices={inferredEdgeIndices}
            />
            {stems.length > 1 && <DiagramLabel text={String(index + 1)} x={x} y={y} />}
          </G>
        );
      })}
      <SlicePointsLayer points={slicePoints} viewport={viewport} />
    </>
  );
}

/** Shows a slice of the scan, and lets the user pick one stem where it has several. */
export function StemPicker({ extracted, stemIndex, onSelect }: StemPickerProps): ReactElement {
  const units = useUnits();
  const { stems, slicePoints } = extracted;
  const stem = stems.at(stemIndex);
  const formatDiameter = ({ outline }: ExtractedStem): string =>
    units.formatQuantity('diameter', computeMeanDiameterCm(outline));
  return (
    <>
      {slicePoints.length > 0 && (
        <DiagramCard
          height={SLICE_DRAWING_HEIGHT}
          summary={`Slice of the scan with ${formatCount(stems.length, 'stem')}`}
        >
          {(size) => <SliceDrawing extracted={extracted} stemIndex={stemIndex} size={size} />}
        </DiagramCard>
      )}
      {stems.length > 1 && (
        <ChipRow layout="wrap">
          {stems.map((option, index) => (
            <Chip
              key={index}
              label={`Stem ${index + 1} · ${formatDiameter(option)}`}
              isSelected={index === stemIndex}
              onPress={() => onSelect(index)}
            />
          ))}
        </ChipRow>
      )}
      {stem ? (
        <AppText variant="caption" color={colors.textMuted} align="center">
          {formatDiameter(stem)} across · {formatPercent(stem.coverage)} scanned
        </AppText>
      ) : (
        <Banner
          message="The scan is too sparse at this height"
          detail="Try another height, or measure the trunk and start from a circle or an ellipse."
        />
      )}
    </>
  );
}
