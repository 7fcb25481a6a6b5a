import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Touchable } from '@/components/ui/Touchable';
import { UrgentBadge } from '@/components/ui/UrgentBadge';
import { colors, tones } from '@/constants/theme';
import { formatDate } from '@/domain/dates';
import { describeTree, formatTreeTitle } from '@/domain/inventory/describeTree';
import { isInspectionDue } from '@/domain/inventory/treeFilter';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { TreeSummary } from '@/domain/treeSummary';

const DRAFT_BADGE: BadgeProps = { label: 'Draft', tone: 'primary', icon: 'pencil' };
const DUE_BADGE: BadgeProps = { label: 'Inspection due', tone: 'unassessed', icon: 'calendar' };

interface TreeCardProps {
  tree: TreeSummary;
  /** An ISO 8601 date. */
  today: string;
  /** Shown in place of the site. */
  distanceText?: string;
  onPress: () => void;
}

/** The site comes last, so that a long name is truncated rather than the date. */
function listCaptionParts(tree: TreeSummary, distanceText: string | undefined): string[] {
  const parts = tree.lastAssessedAt ? [formatDate(tree.lastAssessedAt)] : [];
  if (distanceText) parts.unshift(`${distanceText} away`);
  else if (tree.siteName) parts.push(tree.siteName);
  return parts.length > 0 ? parts : [`Added ${formatDate(tree.createdAt)}`];
}

export function TreeCard({ tree, today, distanceText, onPress }: TreeCardProps): ReactElement {
  const { status, latestSafetyFactor } = tree;
  const isUrgent = tree.priority === 'urgent';
  const badges = [
    ...(isInspectionDue(tree, today) ? [DUE_BADGE] : []),
    ...(tree.hasOpenDraft ? [DRAFT_BADGE] : []),
  ];
  const hasBadgeRow = isUrgent || badges.length > 0;
  const captionParts = listCaptionParts(tree, distanceText);
  const spokenParts = [describeTree(tree), ...captionParts, ...badges.map(({ label }) => label)];

  return (
    <Touchable aria-label={spokenParts.join(', ')} onPress={onPress}>
      <Card style={[styles.card, { borderLeftColor: tones[status].fill }]}>
        <IconTile icon="tree" tone={status} />
        <View style={styles.content}>
          <View style={styles.row}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.text}>
              {formatTreeTitle(tree)}
            </AppText>
            {latestSafetyFactor !== null && (
              <AppText variant="figure">{formatSafetyFactor(latestSafetyFactor)}</AppText>
            )}
          </View>
          <View style={styles.row}>
            <AppText
              variant="caption"
              color={colors.textMuted}
              numberOfLines={1}
              style={styles.text}
            >
              {captionParts.join(' · ')}
            </AppText>
            {!hasBadgeRow && <StatusBadge status={status} />}
          </View>
          {hasBadgeRow && (
            <View style={styles.badges}>
              <StatusBadge status={status} />
              {isUrgent && <UrgentBadge />}
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
    paddingLeft: 10,
    borderLeftWidth: 4,
  },
  content: { flex: 1, gap: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
  badges: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
