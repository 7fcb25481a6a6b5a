import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  minimumDate: Date;
  onPick: (date: Date) => void;
  onDismiss: () => void;
}

export interface DatePickerAdapter {
  /** Visible while mounted: an inline calendar on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
}
