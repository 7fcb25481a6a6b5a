import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { colors } from '@/constants/theme';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { Assessment, CrossSection } from '@/domain/records';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';
import { describeCondition } from '@/domain/viewer/describePlanes';
import { useUnits } from '@/hooks/useUnits';

import { SectionRow } from './SectionRow';

interface SelectedSectionProps {
  /** Undefined when the assessment has no section. */
  section: CrossSection | undefined;
  assessment: Assessment;
}

export function SelectedSection({ section, assessment }: SelectedSectionProps): ReactElement {
  const units = useUnits();
  if (!section) {
    return (
      <SectionRow
        title="No cross-sections yet"
        caption="Each one appears here as a plane through the trunk."
      />
    );
  }
  const { heightM, safetyFactor } = section;
  return (
    <SectionRow
      section={section}
      title={`Section at ${formatSectionHeight(heightM, units)}`}
      caption={describeCondition(section, assessment)}
    >
      {safetyFactor === null ? (
        <Badge label="Draft" tone="unassessed" />
      ) : (
        <View style={styles.result}>
          <AppText variant="subtitle" color={colors.textOnPrimary}>
            {formatSafetyFactor(safetyFactor)}
          </AppText>
          <StatusBadge status={getTreeStatus(safetyFactor)} />
        </View>
      )}
    </SectionRow>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', gap: 2 },
});
