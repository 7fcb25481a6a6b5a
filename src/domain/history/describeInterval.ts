import dayjs from 'dayjs';

import { formatCount } from '@/domain/numbers';

const MAX_DAY_COUNT = 60;
const MAX_MONTH_COUNT = 35;

/** Returns the time between two ISO 8601 timestamps, such as "22 months apart". */
export function describeInterval(firstTimestamp: string, secondTimestamp: string): string {
  const firstDay = dayjs(firstTimestamp).startOf('day');
  const secondDay = dayjs(secondTimestamp).startOf('day');
  const countUnits = (unit: 'day' | 'month' | 'year'): number =>
    Math.round(Math.abs(secondDay.diff(firstDay, unit, true)));

  if (countUnits('day') === 0) return 'same day';
  if (countUnits('day') <= MAX_DAY_COUNT) return `${formatCount(countUnits('day'), 'day')} apart`;
  const unit = countUnits('month') <= MAX_MONTH_COUNT ? 'month' : 'year';
  return `${formatCount(countUnits(unit), unit)} apart`;
}
