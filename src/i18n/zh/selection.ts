import { formatNumber } from '../formatNumber';
import type { Messages } from '../messages';

export const selection: Messages['selection'] = {
  start: '选择片段',
  stop: '退出选择',
  selectedCount: count => `已选 ${formatNumber(count)} 个`,
  selectAll: '全选',
  deselectAll: '取消全选',
  collection: '合集',
  addToCollection: '加入合集',
  addedToCollection: '已加入合集',
  remove: '移出',
  removeFromCollection: '移出合集',
  removedFromCollection: '已移出合集',
  tag: '标签',
  addTag: '添加标签',
  findOrCreateTag: '查找或新建标签',
  noTags: '输入名称，创建第一个标签。',
  tagAdded: '已添加标签',
  favorite: '收藏',
  favorited: '已加入收藏',
  unfavorited: '已取消收藏',
  export: '导出',
};
