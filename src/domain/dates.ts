import dayjs from 'dayjs';

/** Formats an ISO 8601 date or timestamp in local time, such as "9 Jan 2027". */
export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('D MMM YYYY');
}

/** Formats an ISO 8601 date or timestamp in local time, such as "Jan 2027", which never wraps. */
export function formatMonth(isoDate: string): string {
  return dayjs(isoDate).format('MMM\u00A0YYYY');
}

/** Formats an ISO 8601 timestamp in local time, such as "9 Jan 2027, 14:05". */
export function formatDateTime(isoTimestamp: string): string {
  return dayjs(isoTimestamp).format('D MMM YYYY, HH:mm');
}

/** Returns the ISO 8601 calendar date of `date` in local time. */
export function formatCalendarDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Puts no-break spaces inside each date in `text` that `formatDate` wrote. For display only. */
export function joinDateParts(text: string): string {
  return text.replace(/(\d) ([A-Z][a-z]{2}) (\d{4})/g, '$1\u00A0$2\u00A0$3');
}
