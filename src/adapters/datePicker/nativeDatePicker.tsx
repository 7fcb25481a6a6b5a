import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';

import type { DatePickerAdapter, DatePickerProps } from './datePickerAdapter';

function DatePicker({ value, minimumDate, onPick, onDismiss }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.primary}
      value={value}
      minimumDate={minimumDate}
      onValueChange={(_event, date) => onPick(date)}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDatePicker: DatePickerAdapter = { DatePicker };
