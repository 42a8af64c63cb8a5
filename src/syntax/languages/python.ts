import { ANNOTATION, BRACES, HASH_COMMENT, NUMBER } from '../rules/common';
import { createStringRule, DOUBLE_QUOTED_STRING, SINGLE_QUOTED_STRING, TRIPLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition, Rule } from '../types';

const REPLACEMENT_FIELD: Rule = {
  pattern: '{',
  type: 'punctuation',
  push: {
    extendsRoot: true,
    rules: [
      // The conversion and format specification are not code: {value!r:#>10}.
      {
        triggers: '!:}',
        pattern: /((?:![rsa])?(?::[^{}[\]()\n"']{0,40})?)(\})/y,
        type: ['string', 'punctuation'],
        pop: true,
      },
      BRACES,
    ],
  },
};
const FORMAT_RULES: Rule[] = [{ pattern: '{{', type: 'string' }, REPLACEMENT_FIELD];

export const python: LanguageDefinition<'python'> = {
  key: 'python',
  name: 'Python',
  color: '#f2cc60',
  aliases: ['py', 'py3', 'python2', 'python3'],
  extensions: ['py', 'pyw', 'pyi'],
  grammar: {
    vocabulary: {
      keywords: `and as assert async await break class continue def del elif else except False finally for from
        global if import in is lambda None nonlocal not or pass raise return True try while with yield`,
      contextualKeywords: 'case match type',
      types: 'bool bytes complex dict float frozenset int list object set str tuple',
    },
    rules: [
      HASH_COMMENT,
      // A string prefix other than a final "f".
      { triggers: 'rRbBuU', pattern: /(?:[bu]|br|rb?)(?=f?["'])/iy, type: 'string' },
      { ...createStringRule('"""', { isMultiline: true, rules: FORMAT_RULES }), triggers: 'fF', pattern: /fr?"""/iy },
      { ...createStringRule("'''", { isMultiline: true, rules: FORMAT_RULES }), triggers: 'fF', pattern: /fr?'''/iy },
      { ...createStringRule('"', { rules: FORMAT_RULES }), triggers: 'fF', pattern: /fr?"/iy },
      { ...createStringRule("'", { rules: FORMAT_RULES }), triggers: 'fF', pattern: /fr?'/iy },
      TRIPLE_QUOTED_STRING,
      createStringRule("'''", { isMultiline: true }),
      DOUBLE_QUOTED_STRING,
      SINGLE_QUOTED_STRING,
      NUMBER,
      { ...ANNOTATION, precededBy: '\n' },
    ],
  },
  detection: {
    strong: [
      /^\s*(?:async )?def \w+\(.*\)(?: -> .*)?:(?:$| return| pass)|^class \w+(?:\(.*\))?:$/m,
      /^from [\w.]+ import |^import [a-z][\w.]* as \w+$|^import (?:os|sys|re|json|time|math|random|argparse|logging|requests|pdb)(?:[,;]|$)/m,
      /^\s*(?:elif .*|except.*|try|with .* as \w+|for [\w, ()]+ in .*):$/m,
      /\b(?:pd|np|plt)\.\w+\(|\bre\.(?:compile|findall|match|search|sub)\(|\bos\.(?:environ|path)\b|\bjson\.(?:dump|load)s?\(/,
      /\b__(?:name|init|main|file|all)__\b/,
      /[[({].* for [\w, ]+ in .*[\])}]/,
    ],
    weak: [
      /^import [a-z_][a-z_.\d]*$/m,
      /^\s*(?:if|while) .*:$/m,
      /\b(?:None|True|False)\b/,
      /^\s*print\(.*\)$/m,
      /\b(?:len|range|sorted|enumerate|zip|dict)\(/,
      /\bf["'].*\{|\blambda \w+:/,
    ],
  },
};
