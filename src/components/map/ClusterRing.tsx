import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { STATUS_ICONS } from '@/components/ui/StatusBadge';
import { colors, radii, tones } from '@/constants/theme';
import { abbreviateCount, type TreeCluster } from '@/domain/inventory/treeClusters';

import { UrgentFlag } from './UrgentFlag';

export const CLUSTER_LAYOUT = { width: 52, height: 52, anchorY: 0.5 };

/** A count of trees inside a ring that has the colour and icon of their worst status. */
export function ClusterRing({ cluster }: { cluster: TreeCluster }): ReactElement {
  const { fill, text } = tones[cluster.worstStatus];
  return (
    <View>
      <View style={[styles.ring, { borderColor: fill }]}>
        <AppText variant="bodyStrong" allowFontScaling={false} style={styles.count}>
          {abbreviateCount(cluster.trees.length)}
        </AppText>
        <Icon name={STATUS_ICONS[cluster.worstStatus]} size={13} color={text} />
      </View>
      {cluster.hasUrgentTree && <UrgentFlag />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: CLUSTER_LAYOUT.width,
    height: CLUSTER_LAYOUT.height,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 5,
  },
  count: { marginTop: 2, marginBottom: -2 },
});
