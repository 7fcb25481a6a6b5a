import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import type { SurveyPreview } from '@/domain/scan/previews';
import { CM_PER_METRE } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

import { PictureFrame } from './PictureFrame';
import { SketchPane, type SketchView } from './SketchPane';

const RING_CLEARANCE = 8;

interface TrunkPickerProps {
  survey: SurveyPreview;
  selectedIndex: number;
  onSelect: (trunkIndex: number) => void;
}

/** The scan from above, with a ring to tap round each trunk. */
export function TrunkPicker({ survey, selectedIndex, onSelect }: TrunkPickerProps): ReactElement {
  const units = useUnits();

  function renderRings({ project, pointsPerMetre }: SketchView): ReactElement[] {
    return survey.trunks.map(({ centerM, radiusM, outerRadiusM }, index) => {
      const [x, y] = project([centerM[0], centerM[1]]);
      const size = Math.max(
        sizes.touchTarget,
        2 * (outerRadiusM * pointsPerMetre + RING_CLEARANCE),
      );
      const isSelected = index === selectedIndex;
      const color = isSelected ? colors.accent : colors.textOnPrimary;
      return (
        <Touchable
          key={index}
          role="radio"
          aria-checked={isSelected}
          aria-label={`Trunk ${index + 1}, ${units.formatQuantity('diameter', 2 * radiusM * CM_PER_METRE)} across`}
          onPress={() => onSelect(index)}
          style={[
            styles.ring,
            {
              left: x - size / 2,
              top: y - size / 2,
              width: size,
              height: size,
              borderColor: color,
            },
            isSelected && styles.selectedRing,
          ]}
        >
          <View style={[styles.badge, { backgroundColor: color }]}>
            {isSelected ? (
              <Icon name="check-bold" size={13} color={colors.backgroundDark} />
            ) : (
              <AppText variant="badge">{index + 1}</AppText>
            )}
          </View>
        </Touchable>
      );
    });
  }

  return (
    <PictureFrame role="radiogroup" aria-label="Trunks, seen from above">
      <SketchPane sketch={survey.planSketch} renderOverlay={renderRings} />
    </PictureFrame>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', alignItems: 'center', borderRadius: radii.pill, borderWidth: 1 },
  selectedRing: { borderWidth: 2.5, backgroundColor: colors.decorationOnDark },
  badge: {
    top: -12,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
