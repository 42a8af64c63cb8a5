import { formatNumber } from '../formatNumber';
import type { Messages } from '../messages';

function formatLengthError(subject: string, { count, limit }: { count: number; limit: number }): string {
  return `${subject}有 ${formatNumber(count)} 个字符，上限为 ${formatNumber(limit)} 个。`;
}

export const validation: Messages['validation'] = {
  titleEmpty: () => '标题不能为空。',
  titleTooLong: params => formatLengthError('标题', params),
  codeEmpty: () => '代码不能为空。',
  codeWhitespaceOnly: () => '代码中只有空格和换行。',
  codeTooLong: params => formatLengthError('代码', params),
  descriptionTooLong: params => formatLengthError('描述', params),
  nulCharacter: () => '文本含有无法保存的 NUL 字符。',
  tagInvalid: () => '只能使用文字、数字和 - _ + # . 符号。',
  tagTooLong: params => formatLengthError('标签', params),
  tooManyTags: ({ limit }) => `每个片段最多有 ${limit} 个标签。`,
  nameEmpty: () => '名称不能为空。',
  nameTooLong: params => formatLengthError('名称', params),
  nameTaken: ({ name }) => `“${name}”已存在。`,
};
