import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import type { ScanOrientation, ScanUnit } from '@/domain/pointCloud/normalise/orientation';
import type { CandidatePreview } from '@/domain/scan/previews';
import { useUnits } from '@/hooks/useUnits';

import { ScalePicture } from './ScalePicture';

const UNIT_NAMES: Record<ScanUnit, string> = {
  m: 'Metres',
  ft: 'Feet',
  cm: 'Centimetres',
  mm: 'Millimetres',
};

interface UnitCardProps {
  candidate: CandidatePreview;
  onPress: () => void;
}

function UnitCard({ candidate, onPress }: UnitCardProps): ReactElement {
  const units = useUnits();
  const { orientation, heightM, diameterCm, sketch } = candidate;
  const name = UNIT_NAMES[orientation.unit];
  const sizes = [`${units.formatQuantity('length', heightM)} tall`];
  if (diameterCm !== null) sizes.push(`${units.formatQuantity('diameter', diameterCm)} thick`);
  return (
    <Touchable aria-label={[name, ...sizes].join(', ')} onPress={onPress}>
      <Card style={styles.card}>
        <ScalePicture sketch={sketch} />
        <View style={styles.texts}>
          <AppText variant="heading" color={colors.primary}>
            {name}
          </AppText>
          {sizes.map((size) => (
            <AppText key={size}>{size}</AppText>
          ))}
        </View>
        <Icon name="chevron-right" color={colors.iconMuted} />
      </Card>
    </Touchable>
  );
}

interface UnitQuestionProps {
  candidates: CandidatePreview[];
  onSelect: (orientation: ScanOrientation) => void;
}

/** Has the user say which unit a file is in. No answer is suggested, since the file gives none. */
export function UnitQuestion({ candidates, onSelect }: UnitQuestionProps): ReactElement {
  return (
    <>
      <View style={styles.question}>
        <AppText role="heading" variant="subtitle" align="center">
          Which unit is this scan in?
        </AppText>
        <AppText color={colors.textMuted} align="center">
          The file doesn’t say, and the safety factor depends on it. Pick the true size.
        </AppText>
      </View>
      {candidates.map((candidate) => (
        <UnitCard
          key={candidate.orientation.unit}
          candidate={candidate}
          onPress={() => onSelect(candidate.orientation)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: 4, padding: 8 },
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 3 },
});
