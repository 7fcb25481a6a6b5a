import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { Assessment, CrossSection } from '@/domain/records';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';
import { describeCondition } from '@/domain/viewer/describePlanes';
import { useResultLinks } from '@/hooks/useResultLinks';
import { useUnits } from '@/hooks/useUnits';

import { SectionRow } from './SectionRow';

interface SelectedSectionProps {
  /** Undefined when the assessment has no section. */
  section: CrossSection | undefined;
  assessment: Assessment;
}

export function SelectedSection({ section, assessment }: SelectedSectionProps): ReactElement {
  const units = useUnits();
  const { openSection } = useResultLinks(assessment);
  if (!section) {
    return (
      <SectionRow
        title="No cross-sections yet"
        caption="Each one appears here as a plane through the trunk."
      />
    );
  }
  const { id, heightM, safetyFactor } = section;
  const title = `Section at ${formatSectionHeight(heightM, units)}`;
  const caption = describeCondition(section, assessment);
  if (safetyFactor === null) {
    return (
      <SectionRow section={section} title={title} caption={caption}>
        <Badge label="Draft" tone="unassessed" />
      </SectionRow>
    );
  }
  return (
    <Touchable
      aria-label={`${title}, ${caption}. Open its details`}
      onPress={() => openSection(id)}
    >
      <SectionRow section={section} title={title} caption={caption}>
        <View style={styles.result}>
          <AppText variant="subtitle" color={colors.textOnPrimary}>
            {formatSafetyFactor(safetyFactor)}
          </AppText>
          <StatusBadge status={getTreeStatus(safetyFactor)} />
        </View>
      </SectionRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', gap: 2 },
});
