import { DIGITS } from '../characters';
import type { Rule } from '../types';
import { BLOCK_COMMENT, NUMBER, SLASH_COMMENT } from './common';
import { DOUBLE_QUOTED_STRING, SINGLE_QUOTED_STRING } from './strings';

export const C_KEYWORDS = `alignas alignof asm auto break case const constexpr continue default do else enum extern
  false for goto if inline NULL nullptr register restrict return sizeof static static_assert struct switch
  thread_local true typedef typeof union volatile while _Atomic _Generic _Noreturn _Static_assert`;

export const C_TYPES = `bool char double FILE float int int8_t int16_t int32_t int64_t intptr_t long off_t pid_t
  ptrdiff_t short signed size_t ssize_t time_t uint8_t uint16_t uint32_t uint64_t uintptr_t unsigned void wchar_t`;

export const C_RULES: Rule[] = [
  SLASH_COMMENT,
  BLOCK_COMMENT,
  DOUBLE_QUOTED_STRING,
  SINGLE_QUOTED_STRING,
  // Digit separators: 1'000'000.
  { triggers: DIGITS, pattern: /\w+(?:'\w+)+/y, type: 'number' },
  NUMBER,
  { triggers: '#', pattern: /(# *(?:include|import) *)(<[^<>\n]*>)/y, type: ['keyword', 'string'] },
  { triggers: '#', precededBy: '\n', pattern: /#[ \t]*\w+/y, type: 'keyword' },
];
