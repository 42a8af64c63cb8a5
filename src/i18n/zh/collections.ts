import { formatNumber } from '../formatNumber';
import type { Messages } from '../messages';

export const collections: Messages['collections'] = {
  emptyTitle: '还没有合集',
  emptyMessage: '按项目、语言或主题整理片段。',
  newCollection: '新建合集',
  createFirst: '创建第一个合集',
  create: '创建',
  actions: '合集操作',
  edit: '重命名或更改颜色',
  editTitle: '编辑合集',
  color: '颜色',
  languageNames: names => (names.length === 0 ? '空合集' : names.join('、')),
  deleteTitle: name => `删除“${name}”？`,
  deleteMessage: count => (count === 0 ? '这个合集是空的。' : `其中的 ${formatNumber(count)} 个片段会保留在片段库中。`),
  created: '合集已创建',
  deleted: '合集已删除',
  noSnippetsTitle: '这个合集还是空的',
  noSnippetsMessage: '从片段库中添加片段，或者新建一个。',
  addSnippets: '添加片段',
  addCount: count => (count === 0 ? '请选择要添加的片段' : `添加 ${formatNumber(count)} 个片段`),
  added: count => `已添加 ${formatNumber(count)} 个片段`,
  alreadyAdded: '已在合集中',
};
