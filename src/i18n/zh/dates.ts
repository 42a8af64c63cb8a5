import type { Messages } from '../messages';

export const dates: Messages['dates'] = {
  datePattern: 'yyyy年M月d日',
  dateAndTime: (date, time) => `${date} ${time}`,
  today: '今天',
  yesterday: '昨天',
  justNow: '刚刚',
  minutesAgo: count => `${count} 分钟前`,
  hoursAgo: count => `${count} 小时前`,
  daysAgo: count => `${count} 天前`,
};
