import { JAVASCRIPT_GRAMMAR, JSX_DETECTION_PATTERN, JSX_ELEMENT } from '../rules/ecmascript';
import type { LanguageDefinition } from '../types';

export const javascript: LanguageDefinition<'javascript'> = {
  key: 'javascript',
  name: 'JavaScript',
  color: '#f1e05a',
  aliases: ['js', 'node', 'nodejs', 'mjs', 'cjs'],
  extensions: ['js', 'mjs', 'cjs'],
  // Components are often saved as JavaScript, where an element cannot be mistaken for other syntax.
  grammar: { ...JAVASCRIPT_GRAMMAR, rules: [JSX_ELEMENT, ...JAVASCRIPT_GRAMMAR.rules] },
  detection: {
    strong: [
      /^(?:import|export|\}) (?:.* )?from ['"]|^export (?:default|const|function|async|class) /m,
      /\brequire\(['"].*;$|\b(?:const|var|let) .* = require\(|\bmodule\.exports\b|['"]use strict['"]/m,
      /\bconsole\.(?:log|error|warn)\(|\bdocument\.(?:get|query|create|add|body)|\bJSON\.stringify\(|\.prototype\.|\bnew Promise\b/,
      /\bfunction\*? ?\w* ?\([^$()\n]*\) ?\{/,
      /\b(?:const|let) \w+ = (?:async )?(?:\(.*\)|\w+) =>|\bconst (?:\{.*\}|\[.*\]) = |\bconst \w+ = (?:await|new) /,
    ],
    weak: [
      /\b(?:const|let|var) [\w$]+ ?= /,
      /^\s*const [a-z]\w* = [^@]/m,
      /\) => |\.[a-z]\w*\(\w+ => /,
      /\b(?:fetch|setTimeout|setInterval|useEffect|useState|JSON\.parse)\(/,
      / [!=]== /,
      /\b(?:window|Math|Object|Array|Promise|process|this)\.[a-z]/,
      /\.(?:then|forEach|map|filter|push|reduce|sort)\(/,
      JSX_DETECTION_PATTERN,
    ],
  },
};
