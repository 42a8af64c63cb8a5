import {
  ANNOTATION,
  BACKTICK_IDENTIFIER,
  BRACES,
  NESTED_BLOCK_COMMENT,
  NUMBER,
  SHEBANG,
  SLASH_COMMENT,
} from '../rules/common';
import { CHARACTER_LITERAL, createStringRule, DOLLAR_INTERPOLATIONS, DOUBLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition, Rule } from '../types';

const INTERPOLATIONS: Rule[] = [{ pattern: '$$', type: 'string' }, ...DOLLAR_INTERPOLATIONS];
const MULTILINE = { isRaw: true, isMultiline: true };

export const scala: LanguageDefinition<'scala'> = {
  key: 'scala',
  name: 'Scala',
  color: '#e5566a',
  aliases: ['sbt'],
  extensions: ['scala', 'sc', 'sbt'],
  grammar: {
    vocabulary: {
      keywords: `abstract case catch class def do else enum export extends false final finally for given if implicit
        import lazy match new null object override package private protected return sealed super then this throw
        trait true try type val var while with yield`,
      contextualKeywords: 'derives end extension infix inline opaque open transparent using',
    },
    rules: [
      SHEBANG,
      SLASH_COMMENT,
      NESTED_BLOCK_COMMENT,
      {
        ...createStringRule('"""', { ...MULTILINE, rules: INTERPOLATIONS }),
        triggers: 'sfr',
        pattern: /(?:s|f|raw)"""/y,
      },
      { ...createStringRule('"', { rules: INTERPOLATIONS }), triggers: 'sfr', pattern: /(?:s|f|raw)"/y },
      createStringRule('"""', MULTILINE),
      DOUBLE_QUOTED_STRING,
      CHARACTER_LITERAL,
      BACKTICK_IDENTIFIER,
      { triggers: 'd', pattern: /(def +)(\w+)/y, type: ['keyword', 'function'] },
      NUMBER,
      ANNOTATION,
      BRACES,
    ],
  },
  detection: {
    strong: [
      /\bcase (?:class|object) |\bsealed trait |\bimplicit (?:val|def) |\blazy val |^import (?:scala\.|[\w.]+\.(?:_$|\{))/m,
      /\bdef \w+.*(?:: ?[A-Z].*|\)) =(?: |$)/m,
      /\w match \{|^(?:libraryDependencies|scalaVersion) /m,
    ],
    weak: [
      /\bval \w+/,
      /^object \w+/m,
      /^\s*case .* =>/m,
      /\b(?:List|Seq|Option|Map|Array|Future)\[[A-Z]/,
      /\bs".*\$|\(_[ .]/,
      /[=] (?:List|Seq|Map)\(/,
    ],
  },
};
