import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeSharedSpanM, SectionDrawing } from '@/components/crossSection/SectionDrawing';
import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { formatCount, formatPercent } from '@/domain/numbers';
import type { ExtractedSection } from '@/domain/pointCloud/types';
import { useUnits } from '@/hooks/useUnits';

const DRAWING_SIZE = 72;

function describeOutline({ stems }: ExtractedSection): BadgeProps {
  if (stems.length === 0) return { label: 'Too sparse', tone: 'unassessed' };
  if (stems.length > 1) return { label: formatCount(stems.length, 'stem'), tone: 'monitor' };
  const [{ coverage, needsReview }] = stems;
  return needsReview
    ? { label: 'Check it', tone: 'monitor' }
    : { label: `${formatPercent(coverage)} seen`, tone: 'stable' };
}

/** The outline that the scan gives at each default height, all to one scale. */
export function ScanOutlines({ sections }: { sections: ExtractedSection[] }): ReactElement {
  const units = useUnits();
  const spanM = computeSharedSpanM(sections.flatMap(({ stems }) => stems.slice(0, 1)));

  function renderOutline(section: ExtractedSection): ReactElement {
    const stem = section.stems.at(0);
    const height = formatSectionHeight(section.heightM, units);
    const badge = describeOutline(section);
    return (
      <View
        key={height}
        accessible
        role="img"
        aria-label={`Scanned outline at ${height}: ${badge.label}`}
        style={styles.outline}
      >
        <View style={styles.drawing}>
          {stem ? (
            <SectionDrawing
              section={{ outline: stem.outline, decayPolygons: [] }}
              size={DRAWING_SIZE}
              spanM={spanM}
            />
          ) : (
            <Icon name="circle-off-outline" size={44} color={colors.iconMuted} />
          )}
        </View>
        <AppText variant="bodyStrong">{height}</AppText>
        <View>
          <Badge {...badge} />
        </View>
      </View>
    );
  }

  return <Card style={styles.card}>{sections.map(renderOutline)}</Card>;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 4, paddingHorizontal: 8, paddingTop: 10 },
  outline: { flex: 1, alignItems: 'center', gap: 4 },
  drawing: { height: DRAWING_SIZE, justifyContent: 'center' },
});
