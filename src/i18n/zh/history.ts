import { formatNumber } from '../formatNumber';
import type { Messages } from '../messages';

export const history: Messages['history'] = {
  compared: '与当前版本对比',
  comparedCoarsely: '改动过多，无法逐行对比',
  sameAsCurrent: '与当前版本相同',
  addedCount: count => `+${formatNumber(count)}`,
  removedCount: count => `−${formatNumber(count)}`,
  changeSummary: (addedCount, removedCount) =>
    `新增 ${formatNumber(addedCount)} 行，删除 ${formatNumber(removedCount)} 行`,
  showing: date => `正在显示 ${date} 的版本`,
  later: '之后的版本',
  earlier: '更早的版本',
  firstVersion: '最初版本',
  noChanges: '没有改动',
  manyChanges: '改动较多',
  restore: '恢复此版本',
  restored: '已恢复此版本',
  clear: '清除历史版本',
  clearTitle: '清除这个片段的历史版本？',
  clearMessage: '历史版本将从本机移除，当前代码不受影响。',
  cleared: '历史版本已清除',
  emptyTitle: '还没有历史版本',
  emptyMessage: limit => `修改代码后，最近的 ${formatNumber(limit)} 个版本会保留在这里。`,
};
