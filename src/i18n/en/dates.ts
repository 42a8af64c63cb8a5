import { formatCount } from './formatCount';

export const dates = {
  /** A date-fns `format` pattern. */
  datePattern: 'MMM d, yyyy',
  dateAndTime: (date: string, time: string) => `${date}, ${time}`,
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'Just now',
  minutesAgo: (count: number) => `${count} min ago`,
  hoursAgo: (count: number) => `${count} h ago`,
  daysAgo: (count: number) => `${formatCount(count, 'day')} ago`,
};
