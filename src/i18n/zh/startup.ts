import type { Messages } from '../messages';

export const startup: Messages['startup'] = {
  openFailedTitle: '无法打开片段库',
  openFailedMessage: '你的片段未更改。请确认设备有剩余存储空间，然后重试。',
  newerDatabaseMessage: '片段库由更高版本的 Snipwell 保存，请更新应用后再打开。',
  crashTitle: '出了点问题',
  crashMessage: '已保存的片段不受影响。',
};
