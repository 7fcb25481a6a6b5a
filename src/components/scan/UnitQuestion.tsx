import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { ScanOrientation, ScanUnit } from '@/domain/pointCloud/normalise/orientation';
import type { CandidatePreview } from '@/domain/scan/previews';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

import { ScalePicture } from './ScalePicture';

const UNIT_NAMES: Record<ScanUnit, string> = {
  m: 'Metres',
  ft: 'Feet',
  cm: 'Centimetres',
  mm: 'Millimetres',
};

function describeSize({ heightM, diameterCm }: CandidatePreview, units: UnitFormatter): string {
  const height = `${units.formatQuantity('length', heightM)} tall`;
  if (diameterCm === null) return height;
  return `${height}\n${units.formatQuantity('diameter', diameterCm)} thick`;
}

interface UnitQuestionProps {
  candidates: CandidatePreview[];
  onSelect: (orientation: ScanOrientation) => void;
}

/** Has the user say which unit a file is in. No answer is suggested, since the file gives none. */
export function UnitQuestion({ candidates, onSelect }: UnitQuestionProps): ReactElement {
  const units = useUnits();
  return (
    <>
      <View style={styles.question}>
        <AppText role="heading" variant="subtitle" align="center">
          Which unit is this scan in?
        </AppText>
        <AppText color={colors.textMuted} align="center">
          The file doesn’t say, and the safety factor depends on it. Pick the size that matches what
          was scanned.
        </AppText>
      </View>
      {candidates.map((candidate) => (
        <ListCard key={candidate.orientation.unit}>
          <ListRow
            leading={<ScalePicture sketch={candidate.sketch} />}
            title={UNIT_NAMES[candidate.orientation.unit]}
            subtitle={describeSize(candidate, units)}
            onPress={() => onSelect(candidate.orientation)}
          />
        </ListCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: 4, padding: 8 },
});
