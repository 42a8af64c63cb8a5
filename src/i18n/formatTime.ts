import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { Messages } from './messages';

const MAX_RELATIVE_DAY_COUNT = 30;

function formatDay(timestamp: number, { dates }: Messages): string {
  if (isToday(timestamp)) {
    return dates.today;
  }
  return isYesterday(timestamp) ? dates.yesterday : format(timestamp, dates.datePattern);
}

/** For example "Today, 07:32" or "Dec 12, 2026, 09:14". */
export function formatDateTime(timestamp: number, messages: Messages): string {
  return messages.dates.dateAndTime(formatDay(timestamp, messages), format(timestamp, 'HH:mm'));
}

/** For example "2 h ago". A timestamp in the future or over `MAX_RELATIVE_DAY_COUNT` days old gives its date. */
export function formatRelativeTime(timestamp: number, { dates }: Messages): string {
  const now = Date.now();
  const minuteCount = differenceInMinutes(now, timestamp);
  const hourCount = differenceInHours(now, timestamp);
  const dayCount = differenceInDays(now, timestamp);

  if (minuteCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) {
    return format(timestamp, dates.datePattern);
  }
  if (dayCount > 0) {
    return dates.daysAgo(dayCount);
  }
  if (hourCount > 0) {
    return dates.hoursAgo(hourCount);
  }
  return minuteCount > 0 ? dates.minutesAgo(minuteCount) : dates.justNow;
}
