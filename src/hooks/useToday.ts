import { useState } from 'react';

import { formatCalendarDate } from '@/domain/dates';

import { useAppForeground } from './useAppForeground';

function getToday(): string {
  return formatCalendarDate(new Date());
}

/** Returns the local ISO 8601 date, read again whenever the app returns to the foreground. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);
  useAppForeground(() => setToday(getToday()));
  return today;
}
