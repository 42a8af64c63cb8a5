import type { ExternalSource } from '../../formats/importSource';

const sources: Record<ExternalSource, { name: string; hint: string }> = {
  vscode: { name: 'VS Code', hint: 'The files in Code/User/snippets, or a project’s .vscode/*.code-snippets' },
  masscode: { name: 'massCode', hint: 'The vault’s .md files with its state.json, or db.json from version 3' },
  snippetslab: { name: 'SnippetsLab', hint: 'Library › Export, in the JSON format' },
  bytestash: { name: 'ByteStash', hint: 'Settings › Export Snippets (JSON)' },
  raycast: { name: 'Raycast', hint: 'The file from the Export Snippets command' },
  pet: { name: 'pet', hint: '~/.config/pet/snippet.toml' },
  gist: { name: 'GitHub Gist', hint: 'Save a gist with: gh api gists/ID > gist.json' },
  files: { name: 'Source files', hint: 'Each code or text file becomes one snippet' },
};

export const importSources = {
  title: 'Import',
  introduction: 'Copy the files to this device, then choose where they came from. You’ll see a preview first.',
  appsSection: 'From another app',
  filesSection: 'From files',
  sources,
};
