import { LETTERS, LOWERCASE_LETTERS } from '../characters';
import { ANNOTATION, HASH_COMMENT, NUMBER } from '../rules/common';
import { DOLLAR_VARIABLE, DOUBLE_QUOTED_STRING, TRIPLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const graphql: LanguageDefinition<'graphql'> = {
  key: 'graphql',
  name: 'GraphQL',
  color: '#f04db8',
  aliases: ['gql', 'graphqlschema'],
  extensions: ['graphql', 'graphqls', 'gql'],
  grammar: {
    vocabulary: { keywords: 'false implements null on repeatable true', pascalCaseCallType: 'function' },
    rules: [
      HASH_COMMENT,
      TRIPLE_QUOTED_STRING,
      DOUBLE_QUOTED_STRING,
      NUMBER,
      ANNOTATION,
      DOLLAR_VARIABLE,
      // These words are also common field names.
      {
        triggers: LOWERCASE_LETTERS,
        pattern:
          /(?:directive|enum|extend|fragment|input|interface|mutation|query|scalar|schema|subscription|type|union)(?= +[\w{(@])/y,
        type: 'keyword',
      },
      { triggers: LETTERS, pattern: /\w+(?=:)/y, type: 'key' },
    ],
  },
  detection: {
    strong: [
      /^(?:query|mutation|subscription)(?: \w+)? ?(?:\{|\(\s*\$)|^fragment \w+ on |^schema \{/m,
      /^(?:extend )?(?:type|input) [A-Z]\w*(?: implements .*)? \{/m,
      /\w: \[?[A-Z]\w*(?:!|\]!)/,
    ],
    weak: [/\{\n\s*[a-z]\w*\n\s*[a-z]\w*(?: \{)?$/m, /\.\.\. on [A-Z]/, /^\{\n\s*\w+(?:\(.*\))? \{/],
  },
};
