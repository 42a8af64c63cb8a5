import { formatNumber } from '../formatNumber';
import type { Messages } from '../messages';

export const search: Messages['search'] = {
  placeholder: '搜索片段',
  resultCount: count => `${formatNumber(count)} 个结果`,
  resultCountFor: (count, query) => `“${query}”有 ${formatNumber(count)} 个结果`,
  matchedFields: { title: '标题匹配', description: '描述匹配', code: '代码匹配' },
  matchedTagsLabel: () => '标签',
  noMatchMessage: '请检查拼写，或减少关键词。',
  noFilterMatchTitle: '没有符合筛选条件的片段。',
  noFilterMatchMessage: '清除筛选即可搜索整个片段库。',
  clearFilters: '清除筛选',
  failedTitle: '搜索失败',
  failedMessage: '当前显示的是上一次的结果。',
  recentlyCopied: '最近复制',
  noRecentCopies: '复制过的片段会显示在这里。',
  mostUsedTags: '常用标签',
  emptyTitle: '查找任意片段',
  emptyMessage: '可搜索标题、代码、描述、标签和语言。复制过的片段会显示在这里。',
  activeFilter: (filterName, values) => `${filterName}：${values.join('、')}`,
  filters: {
    languages: { title: '语言', find: '查找语言', empty: '片段库中还没有片段。' },
    tags: { title: '标签', find: '查找标签', empty: '还没有带标签的片段。' },
    categoryIds: { title: '分类', find: '查找分类', empty: '还没有已分类的片段。' },
  },
};
