import type { Messages } from '../messages';

export const importSources: Messages['importSources'] = {
  title: '导入',
  introduction: '先把文件复制到本机，再选择它们的来源。导入前可以预览。',
  appsSection: '来自其他应用',
  filesSection: '来自文件',
  sources: {
    vscode: { name: 'VS Code', hint: 'Code/User/snippets 中的文件，或项目中的 .vscode/*.code-snippets' },
    masscode: { name: 'massCode', hint: '仓库中的 .md 文件及其 state.json，或第 3 版的 db.json' },
    snippetslab: { name: 'SnippetsLab', hint: '通过 Library › Export 导出的 JSON 文件' },
    bytestash: { name: 'ByteStash', hint: 'Settings › Export Snippets (JSON)' },
    raycast: { name: 'Raycast', hint: '用 Export Snippets 命令导出的文件' },
    pet: { name: 'pet', hint: '~/.config/pet/snippet.toml' },
    gist: { name: 'GitHub Gist', hint: '保存方法：gh api gists/ID > gist.json' },
    files: { name: '源代码文件', hint: '每个代码或文本文件导入为一个片段' },
  },
};
