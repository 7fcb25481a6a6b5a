import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/domain/numbers';
import type { Priority } from '@/domain/records';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

import { SiteFilter } from './SiteFilter';

const PRIORITY_OPTIONS: Option<Priority | null>[] = [
  { value: null, label: 'Any' },
  { value: 'urgent', label: 'Urgent' },
  { value: 'routine', label: 'Routine' },
  { value: 'none', label: 'None' },
];

interface FilterSheetProps extends SheetProps {
  matchCount: number;
}

/** Edits the shared filter. Its children appear above the filter's controls. */
export function FilterSheet({
  matchCount,
  children,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  const { filter, updateFilter, clearFilter } = useTreeListOptions();
  return (
    <Sheet {...sheetProps}>
      {children}
      <FieldFrame label="Show only">
        <ChipRow layout="wrap">
          <Chip
            role="checkbox"
            icon="calendar"
            label="Inspection due"
            isSelected={filter.isInspectionDue}
            onPress={() => updateFilter({ isInspectionDue: !filter.isInspectionDue })}
          />
          <Chip
            role="checkbox"
            icon="pencil"
            label="Open draft"
            isSelected={filter.hasOpenDraft}
            onPress={() => updateFilter({ hasOpenDraft: !filter.hasOpenDraft })}
          />
        </ChipRow>
      </FieldFrame>
      <FieldFrame label="Priority">
        <SegmentedControl
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={filter.priority}
          onChange={(priority) => updateFilter({ priority })}
        />
      </FieldFrame>
      <SiteFilter />
      <View style={styles.actions}>
        <Button label="Clear all" variant="outline" onPress={clearFilter} style={styles.action} />
        <Button
          label={`Show ${formatCount(matchCount, 'tree')}`}
          onPress={sheetProps.onClose}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.betweenCards },
  action: { flexGrow: 1, flexShrink: 1 },
});
