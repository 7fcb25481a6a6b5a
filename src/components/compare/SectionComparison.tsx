import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { matchSections } from '@/domain/history/matchSections';
import { useUnits } from '@/hooks/useUnits';

import { AssessmentColumn } from './AssessmentColumn';
import { ComparedSection, type ComparisonSide } from './ComparedSection';
import { SectionOverlay } from './SectionOverlay';

const LAYOUT_OPTIONS = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'overlay', label: 'Overlay' },
] as const;

interface SectionComparisonProps {
  earlier: AssessmentWithResult;
  later: AssessmentWithResult;
  onChoose: (side: ComparisonSide) => void;
}

export function SectionComparison({
  earlier,
  later,
  onChoose,
}: SectionComparisonProps): ReactElement {
  const units = useUnits();
  const [layout, setLayout] = useState<'sideBySide' | 'overlay'>('sideBySide');
  const [chosenHeightM, setChosenHeightM] = useState<number | null>(null);
  const pairs = matchSections(earlier, later).reverse();
  const pair =
    pairs.find(({ heightM }) => heightM === chosenHeightM) ??
    pairs.find((candidate) => candidate.later?.section.id === later.governingSectionId) ??
    pairs[0];

  return (
    <>
      <SegmentedControl
        label="Layout"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={setLayout}
      />
      {pairs.length > 1 && (
        <ChipRow>
          {pairs.map(({ heightM }, index) => (
            <Chip
              key={index}
              label={formatSectionHeight(heightM, units)}
              isSelected={heightM === pair.heightM}
              onPress={() => setChosenHeightM(heightM)}
            />
          ))}
        </ChipRow>
      )}
      {layout === 'overlay' && (
        <SectionOverlay
          pair={pair}
          earlierName={`Assessment ${earlier.sequence}`}
          laterName={`Assessment ${later.sequence}`}
        />
      )}
      <View style={styles.columns}>
        <AssessmentColumn assessment={earlier} onChoose={() => onChoose('earlier')}>
          {layout === 'sideBySide' && <ComparedSection pair={pair} side="earlier" />}
        </AssessmentColumn>
        <AssessmentColumn assessment={later} onChoose={() => onChoose('later')}>
          {layout === 'sideBySide' && <ComparedSection pair={pair} side="later" />}
        </AssessmentColumn>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.betweenCards },
});
