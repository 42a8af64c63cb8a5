import type { SampleSnippet } from './sampleSnippet';

export const SHELL_SNIPPETS: SampleSnippet[] = [
  {
    title: 'Undo last commit',
    description: 'Only for a commit that is not pushed yet. Otherwise use git revert.',
    language: 'bash',
    category: 'Tools',
    tags: ['git'],
    copyCount: 41,
    ageInHours: 5,
    isPinned: true,
    code: `# keep the changes
git reset --soft HEAD~1

# or drop them too
# git reset --hard HEAD~1
git status --short`,
  },
  {
    title: 'SSH tunnel',
    description: 'Reach a remote database on a local port.',
    language: 'bash',
    category: 'Tools',
    tags: ['ssh', 'network'],
    copyCount: 19,
    ageInHours: 20,
    isFavorite: true,
    code: `ssh -N -L {{port=5432}}:localhost:{{port}} {{host}}`,
  },
  {
    title: 'Who is using this port?',
    description: 'Lists the process that listens on a TCP port.',
    language: 'bash',
    category: 'Tools',
    tags: ['network', 'debugging'],
    copyCount: 33,
    ageInHours: 140,
    code: `lsof -nP -iTCP:{{port=3000}} -sTCP:LISTEN`,
  },
  {
    title: 'Strict script header',
    description: 'Stops at the first error and always removes its temporary directory.',
    language: 'bash',
    category: 'Tools',
    tags: ['scripting'],
    copyCount: 14,
    ageInHours: 75,
    code: `#!/usr/bin/env bash
set -euo pipefail

work_dir="$(mktemp -d)"
trap 'rm -rf "$work_dir"' EXIT
cd "$(dirname "\${BASH_SOURCE[0]}")"`,
  },
  {
    title: 'Delete merged branches',
    description: 'Removes every local branch that main already contains.',
    language: 'bash',
    category: 'Tools',
    tags: ['git', 'cleanup'],
    copyCount: 8,
    ageInHours: 720,
    code: `git switch main
git branch --merged --format='%(refname:short)' |
  grep -vx main |
  while read -r branch; do
    git branch --delete "$branch"
  done`,
  },
  {
    title: 'Largest files',
    description: 'The ten largest files under the current directory.',
    language: 'powershell',
    category: 'Tools',
    tags: ['windows', 'cleanup'],
    copyCount: 2,
    ageInHours: 3100,
    code: `Get-ChildItem -Recurse -File |
  Sort-Object Length -Descending |
  Select-Object -First 10 FullName, @{
    Name = 'MB'
    Expression = { [math]::Round($_.Length / 1MB, 1) }
  }`,
  },
];
