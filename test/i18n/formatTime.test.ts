import { en } from '../../src/i18n/en';
import { formatDateTime, formatRelativeTime } from '../../src/i18n/formatTime';
import { zh } from '../../src/i18n/zh';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00') });
});

it.each([
  ['2027-01-08T07:32', 'Today, 07:32', '今天 07:32'],
  ['2027-01-07T16:10', 'Yesterday, 16:10', '昨天 16:10'],
  ['2026-12-12T09:14', 'Dec 12, 2026, 09:14', '2026年12月12日 09:14'],
])('formats the local time %s as "%s" and "%s"', (localTime, ...expected) => {
  expect([en, zh].map(messages => formatDateTime(Date.parse(localTime), messages))).toEqual(expected);
});

it.each([
  ['2027-01-08T11:59:30', 'Just now', '刚刚'],
  ['2027-01-08T11:15', '45 min ago', '45 分钟前'],
  ['2027-01-08T10:00', '2 h ago', '2 小时前'],
  ['2027-01-07T11:00', '1 day ago', '1 天前'],
  ['2026-12-27T11:00', '12 days ago', '12 天前'],
  ['2026-03-04T18:05', 'Mar 4, 2026', '2026年3月4日'],
  ['2027-02-01T12:00', 'Feb 1, 2027', '2027年2月1日'],
])('formats the age of %s as "%s" and "%s"', (localTime, ...expected) => {
  expect([en, zh].map(messages => formatRelativeTime(Date.parse(localTime), messages))).toEqual(expected);
});
