import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colors, radii, spacing } from '@/constants/theme';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { summariseReduction } from '@/domain/statics/describeReduction';
import { useUnits } from '@/hooks/useUnits';

interface ReductionAdviceCardProps {
  assessment: AssessmentWithResult;
  onPress?: () => void;
}

/** Without `onPress` it shows only a saved recommendation. */
export function ReductionAdviceCard({
  assessment,
  onPress,
}: ReductionAdviceCardProps): ReactElement | null {
  const summary = summariseReduction(assessment, useUnits());
  if (!summary || !(onPress || assessment.crownReduction)) return null;
  return (
    <Card variant="flush" style={styles.card}>
      <ListRow
        {...summary}
        leading={
          <View style={styles.tile}>
            <Icon name="content-cut" />
          </View>
        }
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 3,
    backgroundColor: colors.primaryTint,
  },
  tile: { padding: 10, borderRadius: radii.control, backgroundColor: colors.surface },
});
