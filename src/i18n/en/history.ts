import { formatNumber } from '../formatNumber';
import { formatCount } from './formatCount';

export const history = {
  compared: 'Compared with the current version',
  comparedCoarsely: 'Too many changes to compare line by line',
  sameAsCurrent: 'Same as the current version',
  addedCount: (count: number) => `+${formatNumber(count)}`,
  removedCount: (count: number) => `−${formatNumber(count)}`,
  changeSummary: (addedCount: number, removedCount: number) =>
    `${formatCount(addedCount, 'line')} added, ${formatCount(removedCount, 'line')} removed`,
  showing: (date: string) => `Showing the version from ${date}`,
  later: 'Later',
  earlier: 'Earlier',
  firstVersion: 'First version',
  noChanges: 'No changes',
  manyChanges: 'Many changes',
  restore: 'Restore this version',
  restored: 'Version restored',
  clear: 'Clear history',
  clearTitle: 'Clear this snippet’s history?',
  clearMessage: 'Its earlier versions will be removed from this device. The current code stays.',
  cleared: 'History cleared',
  emptyTitle: 'No earlier versions',
  emptyMessage: (limit: number) => `When you change the code, its last ${formatCount(limit, 'version')} are kept here.`,
};
