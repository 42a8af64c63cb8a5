import { formatNumber } from '../formatNumber';
import type { Messages } from '../messages';

export const taxonomy: Messages['taxonomy'] = {
  title: '标签和分类',
  unused: '未使用',
  showSnippets: '查看片段',
  rename: '重命名',
  usage: count => (count === 0 ? '暂无片段使用。' : `已用于 ${formatNumber(count)} 个片段。`),
  mergeAction: '合并到其他标签',
  mergePickerTitle: sourceName => `将“${sourceName}”合并到`,
  mergeTitle: (sourceName, targetName) => `将“${sourceName}”合并到“${targetName}”？`,
  mergeOfferTitle: name => `“${name}”已存在，要合并这两个标签吗？`,
  mergeMessage: (sourceName, targetName, count) =>
    `${formatNumber(count)} 个片段的“${sourceName}”将被替换为“${targetName}”，此操作无法撤销。`,
  merge: '合并',
  merged: '标签已合并',
  deleteTitle: name => `删除“${name}”？`,
  deleteMessage: count =>
    count === 0 ? '暂无片段使用。' : `它将从 ${formatNumber(count)} 个片段中移除，片段本身不会被删除。`,
  tags: {
    title: '标签',
    find: '查找标签',
    emptyTitle: '还没有标签',
    emptyMessage: '编辑片段时可以添加标签，之后可在这里重命名、合并或删除。',
    renameTitle: '重命名标签',
    deleted: '标签已删除',
  },
  categories: {
    title: '分类',
    find: '查找分类',
    emptyTitle: '还没有分类',
    emptyMessage: '编辑片段时可以选择分类，之后可在这里重命名或删除。',
    renameTitle: '重命名分类',
    deleted: '分类已删除',
  },
};
