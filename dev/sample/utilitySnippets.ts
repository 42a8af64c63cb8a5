import type { SampleSnippet } from './sampleSnippet';

export const UTILITY_SNIPPETS: SampleSnippet[] = [
  {
    title: 'Regex email',
    description: 'Catches typos in a sign-up form. Only a confirmation email proves that an address works.',
    language: 'python',
    category: 'Validation',
    tags: ['regex', 'forms'],
    copyCount: 9,
    ageInHours: 3,
    isFavorite: true,
    code: `import re

EMAIL = re.compile(
    r"[\\w.+-]+@[\\w-]+(\\.[\\w-]+)+"
)

def is_email(text):
    return bool(EMAIL.fullmatch(text))`,
  },
  {
    title: 'Slugify',
    description: 'Turns "Crème Brûlée!" into "creme-brulee".',
    language: 'javascript',
    category: 'Text',
    tags: ['regex', 'unicode'],
    copyCount: 13,
    ageInHours: 215,
    code: `const slugify = text =>
  text
    .normalize('NFKD')
    .replace(/\\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');`,
  },
  {
    title: 'Safe array subscript',
    description: 'Returns nil for an index that is out of range.',
    language: 'swift',
    category: 'Mobile',
    tags: ['ios', 'arrays'],
    copyCount: 4,
    ageInHours: 480,
    code: `extension Collection {
    subscript(safe index: Index) -> Element? {
        indices.contains(index) ? self[index] : nil
    }
}`,
  },
  {
    title: 'Search as you type',
    description: 'Waits for a pause in typing and cancels the search that is still running.',
    language: 'kotlin',
    category: 'Mobile',
    tags: ['android', 'async'],
    copyCount: 5,
    ageInHours: 290,
    code: `val results = query
    .debounce(150)
    .distinctUntilChanged()
    .mapLatest { repository.search(it) }
    .stateIn(
        viewModelScope,
        SharingStarted.WhileSubscribed(5_000),
        emptyList(),
    )`,
  },
  {
    title: 'Strict tsconfig',
    description: 'A starting point for a Node.js project.',
    language: 'json',
    category: 'Tools',
    tags: ['types', 'node'],
    copyCount: 7,
    ageInHours: 1700,
    code: `{
  "compilerOptions": {
    "target": "es2023",
    "module": "nodenext",
    "strict": true,
    "noUncheckedIndexedAccess": true,
    "outDir": "dist"
  },
  "include": ["src"]
}`,
  },
  {
    title: 'Cron fields',
    description: '',
    language: 'plaintext',
    category: null,
    tags: [],
    copyCount: 0,
    ageInHours: 5200,
    code: `minute  hour  day  month  weekday
*/15    *     *    *      *        every 15 minutes
0       9     *    *      1-5      weekdays at 09:00
30      2     1    *      *        monthly at 02:30`,
  },
];
