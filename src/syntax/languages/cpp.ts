import { C_KEYWORDS, C_RULES, C_TYPES } from '../rules/cFamily';
import type { LanguageDefinition } from '../types';
import { c } from './c';

export const cpp: LanguageDefinition<'cpp'> = {
  key: 'cpp',
  name: 'C++',
  color: '#f34b7d',
  aliases: ['c_cpp', 'cxx', 'cuda-cpp', 'arduino'],
  extensions: ['cpp', 'cc', 'cxx', 'c++', 'hpp', 'hh', 'hxx', 'ino'],
  grammar: {
    vocabulary: {
      keywords: `${C_KEYWORDS} and catch class co_await co_return co_yield concept const_cast consteval constinit
        decltype delete dynamic_cast explicit export final friend mutable namespace new noexcept not operator or
        override private protected public reinterpret_cast requires static_cast template this throw try typeid
        typename using virtual`,
      contextualKeywords: 'import module',
      types: `${C_TYPES} char8_t char16_t char32_t optional shared_ptr string string_view unique_ptr unordered_map
        vector`,
      pascalCaseCallType: 'function',
    },
    rules: [
      { triggers: 'RLuU', pattern: /(?:u8|[LuU])?R"([^\s()\\]{0,16})\((?:\S|\s)*?(?:\)\1"|$)/y, type: 'string' },
      ...C_RULES,
    ],
  },
  detection: {
    base: c.detection,
    strong: [
      /^namespace(?: [a-z_]\w*)?\s\{/m,
      /^# *include *(?:<[\w/]+>|.*\.(?:hpp|hh|hxx))/m,
      /(?<!use )\bstd::\w+(?:[ <(;&]|$)|\busing namespace \w|\b(?:cout|cerr) *<</m,
      /\btemplate ?<|^\s*(?:public|private|protected):$|\bclass \w+ ?: ?public\b/m,
      /\bnullptr\b|\b(?:static|dynamic|reinterpret)_cast<|\bconst \w+ ?& ?\w|^\w[\w*&]* \w+::~?\w+\(/m,
    ],
    weak: [/\b(?:virtual|auto|constexpr) \w/],
  },
};
