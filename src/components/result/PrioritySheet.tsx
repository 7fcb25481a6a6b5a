import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { type Defect, describeDefects, PRIORITY_LABELS } from '@/domain/health';
import type { Priority } from '@/domain/records';

const OPTIONS = [
  {
    priority: 'urgent',
    icon: 'alarm-light-outline',
    tone: 'critical',
    subtitle: 'Shown beside the status everywhere',
  },
  {
    priority: 'routine',
    icon: 'calendar-check-outline',
    tone: 'monitor',
    subtitle: 'For the next round of work',
  },
  {
    priority: 'none',
    icon: 'minus-circle-outline',
    tone: 'unassessed',
    subtitle: 'No work is needed',
  },
] as const;

interface PrioritySheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  defects: Defect[];
  onChoose: (priority: Priority) => void;
}

export function PrioritySheet({
  defects,
  onChoose,
  ...sheetProps
}: PrioritySheetProps): ReactElement {
  return (
    <Sheet title="Set the priority" {...sheetProps}>
      <Banner
        message={`${describeDefects(defects)} recorded`}
        detail="The safety factor does not allow for this, so it needs your judgement."
      />
      <View>
        {OPTIONS.map(({ priority, ...rowProps }) => (
          <ListRow
            key={priority}
            title={PRIORITY_LABELS[priority]}
            {...rowProps}
            onPress={() => onChoose(priority)}
          />
        ))}
      </View>
    </Sheet>
  );
}
