import { toMegabytes } from '../../formats/fileLimits';
import type { StructuredSource } from '../../formats/fileProblem';
import { formatNumber } from '../formatNumber';
import type { Messages } from '../messages';

const EXPECTED_FILES: Record<StructuredSource, string> = {
  snipwell: 'Snipwell 的导出文件或备份',
  vscode: 'VS Code 的代码片段文件',
  masscode: 'massCode 的 db.json 或其仓库中的 Markdown 文件',
  snippetslab: 'SnippetsLab 导出的 JSON 文件',
  bytestash: 'ByteStash 导出的 JSON 文件',
  raycast: 'Raycast 导出的片段文件',
  pet: 'pet 的 snippet.toml 文件',
  gist: 'GitHub API 返回的 Gist 文件',
};

function formatSize(byteCount: number): string {
  return `${formatNumber(toMegabytes(byteCount))} MB`;
}

export const importProblems: Messages['importProblems'] = {
  refusalTitles: {
    invalidFile: '不是有效的片段文件。',
    newerVersion: '此文件由更高版本的 Snipwell 创建。',
    fileTooLarge: '文件过大。',
    exportTooLarge: '内容过多，无法存入一个文件。',
  },
  fileCauses: {
    unreadable: () => '无法读取文件。如果它在云盘中，请先下载到本机。',
    fileEmpty: () => '文件是空的。',
    fileTooLarge: ({ byteCount, maxByteCount }) =>
      `文件大小为 ${formatSize(byteCount)}，上限为 ${formatSize(maxByteCount)}。`,
    notUtf8: () => '这是二进制文件，或者不是以 UTF-8 编码保存的文本。',
    truncated: () => '文件不完整或已损坏。',
    syntaxError: ({ syntax, lineNumber }) => `第 ${formatNumber(lineNumber)} 行不是有效的 ${syntax}。`,
    unexpectedShape: ({ source }) => `这不是 ${EXPECTED_FILES[source]}。`,
    invalidSection: ({ field }) => `文件中的“${field}”缺失或无效。`,
    newerVersion: () => '请更新 Snipwell 后再打开此文件。',
    exportTooLarge: ({ byteCount, maxByteCount }) =>
      `文件将达到 ${formatSize(byteCount)}，而 Snipwell 最多只能打开 ${formatSize(maxByteCount)} 的文件。` +
      '请选择部分片段，分批导出。',
  },
  itemReasons: {
    notAnObject: () => '这一项的格式不正确。',
    invalidField: ({ field }) => `“${field}”缺失或无效。`,
    contentOmitted: () => 'Gist 列表不含代码，请按 ID 逐个保存 Gist。',
    contentTruncated: () => 'GitHub 截断了这个文件。',
    fileListTruncated: () => 'GitHub 省略了这个 Gist 中的部分文件。',
    bodyTooComplex: () => '展开占位符后，代码过长或嵌套过深。',
    trashed: () => '它在回收站中。',
    fieldIgnored: ({ field }) => `“${field}”的值无效，已忽略。`,
    listItemsIgnored: ({ field, count }) => `已忽略“${field}”中的 ${formatNumber(count)} 个无效值。`,
    nulReplaced: () => '已替换无法保存的 NUL 字符。',
    titleDerived: () => '没有标题，已用代码的第一行代替。',
    titleShortened: ({ limit }) => `标题已缩短为 ${limit} 个字符，完整标题保留在描述中。`,
    descriptionShortened: ({ limit }) => `描述已缩短为 ${formatNumber(limit)} 个字符。`,
    nameShortened: ({ name }) => `名称过长，已缩短为“${name}”。`,
    tagRenamed: ({ tag, newTag }) => `标签“${tag}”已改为“${newTag}”。`,
    tagDropped: ({ tag }) => `“${tag}”不能用作标签，已忽略。`,
    excessTagsDropped: ({ count, limit }) => `标签最多 ${limit} 个，已忽略其余 ${formatNumber(count)} 个。`,
    tagNamesMissing: ({ count }) => `有 ${formatNumber(count)} 个标签在文件中找不到名称，已忽略。`,
    excessVersionsDropped: ({ limit }) => `只保留了最近的 ${limit} 个版本。`,
    folderMissing: () => '文件中找不到它所在的文件夹，因此未加入任何合集。',
    attachmentsOmitted: ({ count }) => `已忽略 ${formatNumber(count)} 个附件。`,
    smartGroupOmitted: () => '智能分组不会导入，其中的片段不受影响。',
    choicesOmitted: () => '选项列表已改为单个默认值。',
    transformOmitted: () => '占位符不再自动转换所填内容的格式。',
  },
  unnamedSubjects: {
    file: position => `第 ${formatNumber(position)} 个文件`,
    snippet: position => `第 ${formatNumber(position)} 项`,
    collection: position => `第 ${formatNumber(position)} 个合集`,
    tag: position => `第 ${formatNumber(position)} 个标签`,
    category: position => `第 ${formatNumber(position)} 个分类`,
    settings: () => '设置',
  },
};
