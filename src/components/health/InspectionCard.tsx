import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { formatCalendarDate, formatDate } from '@/domain/dates';
import { computeInspectionDate } from '@/domain/health';
import { useAdapters } from '@/hooks/useAdapters';
import { useHealth } from '@/hooks/useHealth';

const INTERVALS = [
  { label: '6 months', months: 6 },
  { label: '1 year', months: 12 },
  { label: '2 years', months: 24 },
  { label: '3 years', months: 36 },
  { label: '5 years', months: 60 },
];

export function InspectionCard(): ReactElement {
  const { DatePicker } = useAdapters().datePicker;
  const { health, updateHealth } = useHealth();
  const [today] = useState(() => new Date());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { nextInspectionOn } = health;

  function setDate(date: string | null): void {
    setIsPickerOpen(false);
    updateHealth({ nextInspectionOn: date });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="calendar-clock-outline"
        title="Next inspection"
        subtitle={nextInspectionOn ? formatDate(nextInspectionOn) : 'Not set'}
        trailing={nextInspectionOn && <TextButton label="Clear" onPress={() => setDate(null)} />}
      />
      <ChipRow layout="wrap">
        {INTERVALS.map(({ label, months }) => {
          const date = computeInspectionDate(today, months);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={date === nextInspectionOn}
              onPress={() => setDate(date)}
            />
          );
        })}
        <Chip role="button" label="Other date" onPress={() => setIsPickerOpen(!isPickerOpen)} />
      </ChipRow>
      {isPickerOpen && (
        <DatePicker
          value={dayjs(nextInspectionOn ?? today).toDate()}
          minimumDate={today}
          onPick={(date) => setDate(formatCalendarDate(date))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 4 },
});
