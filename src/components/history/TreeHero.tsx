import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { UrgentBadge } from '@/components/ui/UrgentBadge';
import { colors } from '@/constants/theme';
import { formatDate } from '@/domain/dates';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { TreeSummary } from '@/domain/treeSummary';
import { useTaxon } from '@/hooks/useTaxon';

/** The species and latest result in Tree Detail's header. Its child sits to the right. */
export function TreeHero({
  tree,
  children,
}: PropsWithChildren<{ tree: TreeSummary }>): ReactElement {
  const { speciesName, latestSafetyFactor, lastAssessedAt } = tree;
  const taxon = useTaxon(tree.taxonId);
  return (
    <View style={styles.hero}>
      <View accessible style={styles.texts}>
        <AppText variant="subtitle" color={colors.textOnPrimary} numberOfLines={2}>
          {speciesName || 'Species not recorded'}
        </AppText>
        {taxon && taxon.scientificName !== speciesName && (
          <AppText variant="scientificName" color={colors.textMutedOnPrimary} numberOfLines={1}>
            {taxon.scientificName}
          </AppText>
        )}
        <View style={styles.result}>
          {latestSafetyFactor !== null && (
            <AppText variant="display" color={colors.textOnPrimary}>
              {formatSafetyFactor(latestSafetyFactor)}
            </AppText>
          )}
          <View style={styles.badges}>
            <StatusBadge status={tree.status} />
            {tree.priority === 'urgent' && <UrgentBadge />}
          </View>
        </View>
        {lastAssessedAt !== null && (
          <AppText variant="caption" color={colors.textMutedOnPrimary}>
            Safety factor · {formatDate(lastAssessedAt)}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  texts: { flex: 1 },
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    marginTop: 6,
    marginBottom: 3,
  },
  badges: { alignItems: 'flex-start', gap: 3 },
});
