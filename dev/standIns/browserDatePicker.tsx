import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import type { DatePickerAdapter, DatePickerProps } from '@/adapters/datePicker/datePickerAdapter';
import { colors, fonts, radii } from '@/constants/theme';
import { formatCalendarDate } from '@/domain/dates';

const INPUT_STYLE = {
  padding: 14,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.control,
  fontFamily: fonts.medium,
  fontSize: 15,
};

function DatePicker({ value, minimumDate, onPick }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      required
      aria-label="Date"
      min={formatCalendarDate(minimumDate)}
      defaultValue={formatCalendarDate(value)}
      style={INPUT_STYLE}
      onChange={({ target }) => {
        if (target.validity.valid) onPick(dayjs(target.value).toDate());
      }}
    />
  );
}

export const browserDatePicker: DatePickerAdapter = { DatePicker };
