import { LOWERCASE_LETTERS } from '../characters';
import { createNestedRule, NUMBER, SHEBANG } from '../rules/common';
import { CHARACTER_LITERAL, DOUBLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const haskell: LanguageDefinition<'haskell'> = {
  key: 'haskell',
  name: 'Haskell',
  color: '#9a86d1',
  aliases: ['hs'],
  extensions: ['hs'],
  grammar: {
    vocabulary: {
      keywords: `case class data default deriving do else forall foreign hiding if import in infix infixl infixr
        instance let module newtype of qualified then type where`,
      contextualKeywords: 'as family',
      callType: 'plain',
    },
    identifierCharacters: "'",
    rules: [
      SHEBANG,
      // Dashes that are part of a longer symbol, such as -->, are an operator.
      { triggers: '-', pattern: /(?<![-<|!$&*+=])--+(?![-!#$%&*+./<=>?@\\^|~]).*/y, type: 'comment' },
      { triggers: '{', pattern: /\{-#[^#]*#-\}/y, type: 'keyword' },
      createNestedRule('{-', '-}', 'comment'),
      DOUBLE_QUOTED_STRING,
      CHARACTER_LITERAL,
      NUMBER,
      { triggers: '`', pattern: /`[\w.']+`/y, type: 'function' },
      // A top-level signature or equation.
      {
        triggers: LOWERCASE_LETTERS,
        pattern:
          /^(?!(?:class|data|default|deriving|foreign|import|infix[lr]?|instance|let|module|newtype|type|where)\b)[\w']+/my,
        type: 'function',
      },
    ],
  },
  detection: {
    strong: [
      /^[a-z][\w']* +:: \S/m,
      /^module [A-Z][\w.]*\s*(?:\(|where)|\{-# /m,
      /^import +(?:qualified |(?:Data|Control|System|Text)\.[A-Z])/m,
      /^(?:data|newtype) [A-Z].* =|\bderiving \(?[A-Z]|^instance .* where/m,
    ],
    weak: [/ = do$/m, /\bwhere$/m, /\b(?:putStrLn|mapM_|foldr|Just|Nothing) /, / \$ /],
  },
};
