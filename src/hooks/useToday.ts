import dayjs from 'dayjs';
import { useState } from 'react';

import { useAppForeground } from './useAppForeground';

function getToday(): string {
  return dayjs().format('YYYY-MM-DD');
}

/** Returns the local ISO 8601 date, read again whenever the app returns to the foreground. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);
  useAppForeground(() => setToday(getToday()));
  return today;
}
