import { DIGITS, LETTERS } from '../characters';
import {
  createCodeRule,
  createNestedRule,
  HASH_COMMENT,
  LINE_END,
  NUMBER,
  PARENTHESES,
  PLAIN_WORDS,
  SPACED_HASH_COMMENT,
} from '../rules/common';
import { BACKSLASH_ESCAPE, createHeredocRule, createStringRule } from '../rules/strings';
import type { Grammar, LanguageDefinition, Rule } from '../types';

// Options, paths and globs are single words.
const WORD_CHARACTERS = '-+./:,@%~^*?#';

// Common commands whose names start no line of prose or of another language.
const COMMAND_NAMES = `adb apt apt-get aws brew cargo chmod chown composer conda curl dnf docker docker-compose dotnet
  ffmpeg flutter gcloud gh git helm journalctl kubectl mkdir mvn npm npx nvm openssl pip pip3 pnpm psql rsync rustup scp
  ssh ssh-keygen sudo systemctl tar terraform tmux unzip uv wget xcrun yarn yum`.split(/\s+/);

const ESCAPE: Rule = { ...BACKSLASH_ESCAPE, type: 'plain' };
const INTEGER: Rule = { triggers: DIGITS, pattern: /\d+(?![^\s;)\]])/y, type: 'number' };
const VARIABLES: Rule[] = [
  // $< and $^ occur in the recipes of a Makefile.
  { triggers: '$', pattern: /\$(?:[A-Za-z_]\w*|[\d#?@*!$<^-])/y, type: 'type' },
  { ...createNestedRule('{', '}', 'type', [LINE_END]), pattern: '${' },
];
const ARITHMETIC: Rule = {
  triggers: '$(',
  pattern: /\$?\(\(/y,
  type: 'punctuation',
  push: {
    vocabulary: PLAIN_WORDS,
    rules: [{ triggers: ')', pattern: /\)\)(?!\))/y, type: 'punctuation', pop: true }, LINE_END, NUMBER, ...VARIABLES],
  },
};
const BACKTICK_SUBSTITUTION: Rule = {
  triggers: '`',
  pattern: /(`)([^`]*)(`?)/y,
  type: ['punctuation', { language: 'bash' }, 'punctuation'],
};
const QUOTED_VARIABLE: Rule = {
  triggers: '$',
  pattern: /(\$(?:\{[#!]?)?)([A-Za-z_]\w*|[\d#?@*!$])/y,
  type: ['string', 'type'],
};

// Quotes inside a command substitution do not close the string around it: "$(dirname "$0")".
const quotedSubstitution: Grammar = { textType: 'string', rules: [] };
const EXPANDED_STRING = createStringRule('"', {
  isMultiline: true,
  rules: [QUOTED_VARIABLE, { pattern: '$(', type: 'string', push: quotedSubstitution }],
});
const LITERAL_STRING = createStringRule("'", { isRaw: true, isMultiline: true });
quotedSubstitution.rules.push(
  { pattern: '(', type: 'string', push: quotedSubstitution },
  { pattern: ')', type: 'string', pop: true },
  BACKSLASH_ESCAPE,
  QUOTED_VARIABLE,
  EXPANDED_STRING,
  LITERAL_STRING,
);

const WORD_PARTS: Rule[] = [
  ESCAPE,
  ...VARIABLES,
  { ...ARITHMETIC, triggers: '$' },
  createCodeRule('$(', ')'),
  BACKTICK_SUBSTITUTION,
  EXPANDED_STRING,
  LITERAL_STRING,
  createStringRule("$'", { closer: "'" }),
];
const ARRAY: Rule = {
  pattern: '=(',
  type: 'punctuation',
  push: { rules: [{ pattern: ')', type: 'punctuation', pop: true }, SPACED_HASH_COMMENT, ...WORD_PARTS] },
};

const ARGUMENTS: Grammar = {
  vocabulary: PLAIN_WORDS,
  identifierCharacters: WORD_CHARACTERS,
  rules: [
    LINE_END,
    { triggers: '<>&', pattern: /[<>]&\d?|&>|<<</y, type: 'punctuation' },
    { triggers: ';|&)', pattern: /(?=[;|&)])/y, type: 'plain', pop: true },
    createHeredocRule(/(<<-? ?['"\\]?)(\w{1,64}\b)/, 'bash'),
    SPACED_HASH_COMMENT,
    ...WORD_PARTS,
    ARRAY,
    PARENTHESES,
    INTEGER,
  ],
};

const ASSIGNED_VALUE: Grammar = {
  ...ARGUMENTS,
  rules: [{ triggers: ' \t', pattern: /[ \t]/y, type: 'plain', pop: true }, ...ARGUMENTS.rules],
};
const LOOP_HEADER: Grammar = {
  ...ARGUMENTS,
  vocabulary: { ...PLAIN_WORDS, keywords: 'in do' },
  rules: [ARITHMETIC, ...ARGUMENTS.rules],
};
const CONDITION: Grammar = {
  ...ARGUMENTS,
  rules: [{ pattern: ']]', type: 'punctuation', pop: true }, LINE_END, ...WORD_PARTS, INTEGER],
};

export const bash: LanguageDefinition<'bash'> = {
  key: 'bash',
  name: 'Bash',
  color: '#89e051',
  aliases: ['sh', 'shell', 'shellscript', 'shell-script', 'zsh', 'ksh', 'console', 'shell-session', 'shellsession'],
  extensions: ['sh', 'bash', 'zsh', 'ksh', 'command', 'bats'],
  fileNames: [
    '.bashrc',
    '.bash_profile',
    '.bash_aliases',
    '.bash_logout',
    '.profile',
    '.zshrc',
    '.zshenv',
    '.zprofile',
    'gradlew',
    'pkgbuild',
  ],
  // The root is the position of a command's name; the name pushes the grammar of its arguments.
  grammar: {
    vocabulary: PLAIN_WORDS,
    identifierCharacters: WORD_CHARACTERS,
    rules: [
      HASH_COMMENT,
      {
        triggers: 'itefduw',
        pattern: /(?:if|then|elif|else|fi|do|done|while|until|esac|function|time)(?![\w=./-])/y,
        type: 'keyword',
      },
      { triggers: 'fcs', pattern: /(?:for|case|select)(?![\w=./-])/y, type: 'keyword', push: LOOP_HEADER },
      {
        triggers: 'abcdelrt',
        pattern: /(?:alias|break|continue|declare|export|local|readonly|return|typeset)(?![\w=./-])/y,
        type: 'keyword',
        push: ARGUMENTS,
      },
      { triggers: LETTERS, pattern: /\w+(?=(?:\[[^\]\n]{0,80}\])?\+?=)/y, type: 'plain', push: ASSIGNED_VALUE },
      // A pattern of a case statement.
      { triggers: `${LETTERS}-*`, precededBy: '\n', pattern: /[\w*|.-]+\)/y, type: 'plain' },
      { triggers: 's', pattern: /sudo(?= +\w)/y, type: 'function' },
      { triggers: `${LETTERS}./~`, pattern: /[\w./~+:-]+/y, type: 'function', push: ARGUMENTS },
      // The prompt of a copied terminal session.
      { pattern: '$ ', precededBy: '\n', type: 'punctuation' },
      { pattern: '[[', type: 'punctuation', push: CONDITION },
      ARITHMETIC,
      PARENTHESES,
      { pattern: /(?![;|&){}!])/y, type: 'plain', push: ARGUMENTS },
    ],
  },
  detection: {
    strong: [
      /^\s*(?:if|elif|while) (?:! )?\[\[? |; (?:then|do|done|fi)$|^\s*(?:fi|esac|done)$/m,
      new RegExp(`^(?:\\$ )?(?:${COMMAND_NAMES.join('|')}) +(?:[\\w"'$./~+-]|\\{\\{)`, 'm'),
      /^(?:\$ )?(?:\.\/[\w./-]+(?: |$)|go (?:build|get|install|mod|run|test)\b|bundle (?:exec|install)|defaults write|ps aux)/m,
      // The first line after any comments is some command with an option: `pg_dump -Fc app`.
      /^(?:#.*\n)*(?:\$ )?(?!return )[a-z][\w-]+(?: [\w./~][^\s(),]*){0,4} --?[A-Za-z]/,
      /^\s*(?:\$ )?(?:find|grep|sed|awk|ls|rm|cp|mv|ln|du|df|ps|lsof|kill|cat|tail|head|cd|set|source|python3?) +(?:--?[a-zA-Z\d]|[./~]|["']?\$)|^(?:grep|sed|awk) ["']/m,
      /\| *(?:grep|awk|sed|xargs|sort|uniq|head|tail|wc|cut|tr|tee|jq|less|base64|pbcopy|bash|sh)(?: |$)/m,
      /^\s*(?:export|alias|local|readonly|declare -\w) [\w.-]+=/m,
      /^\s*\w+=["']?(?:\$[({\w]|`)/m,
      /> ?\/dev\/null|2>&1/,
    ],
    weak: [
      /^\s*echo /m,
      /^\s*echo .*[^;]$/m,
      /^\s*[A-Z_]+=\S/m,
      /^[A-Z_]+=\w+ [a-z]/m,
      / && [a-z]+ [\w./-]+(?: |$)/m,
      /"\$[\w{@]/,
      / --[a-z]+|\w -[a-z] ["']/,
      /^\s*(?:cd|exit|exec|unset|source) /m,
      /^\w+ ?\(\) ?\{/m,
    ],
  },
};
