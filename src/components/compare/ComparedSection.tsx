import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeSharedSpanM, SectionDrawing } from '@/components/crossSection/SectionDrawing';
import { AppText } from '@/components/ui/AppText';
import { colors, radii } from '@/constants/theme';
import { describeSectionDecay } from '@/domain/crossSection/describeSection';
import type { SectionPair } from '@/domain/history/matchSections';
import { useUnits } from '@/hooks/useUnits';

const DRAWING_SIZE = 120;

export type ComparisonSide = 'earlier' | 'later';

interface ComparedSectionProps {
  pair: SectionPair;
  side: ComparisonSide;
}

/** One section of `pair`, at the same scale as the other. */
export function ComparedSection({ pair, side }: ComparedSectionProps): ReactElement {
  const units = useUnits();
  const section = pair[side]?.section;
  if (!section) {
    return (
      <View style={styles.missing}>
        <AppText variant="caption" color={colors.textMuted} align="center">
          No section at this height
        </AppText>
      </View>
    );
  }
  const sections = [pair.earlier, pair.later].flatMap((member) => member?.section ?? []);
  return (
    <SectionDrawing
      section={section}
      size={DRAWING_SIZE}
      spanM={computeSharedSpanM(sections)}
      summary={describeSectionDecay(section, units)}
      hasGrowthRings
    />
  );
}

const styles = StyleSheet.create({
  missing: {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
    justifyContent: 'center',
    padding: 14,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.iconMuted,
  },
});
