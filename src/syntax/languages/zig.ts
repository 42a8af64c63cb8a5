import { ANNOTATION, NUMBER, SLASH_COMMENT } from '../rules/common';
import { CHARACTER_LITERAL, DOUBLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const zig: LanguageDefinition<'zig'> = {
  key: 'zig',
  name: 'Zig',
  color: '#ec915c',
  extensions: ['zig', 'zon'],
  grammar: {
    vocabulary: {
      keywords: `align allowzero and anytype asm async await break callconv catch comptime const continue defer else
        enum errdefer error export extern false fn for if inline noalias noinline nosuspend null opaque or orelse
        packed pub resume return struct suspend switch test threadlocal true try undefined union unreachable
        usingnamespace var volatile while`,
      types: `anyerror anyopaque bool c_int comptime_float comptime_int f16 f32 f64 f128 i8 i16 i32 i64 i128 isize
        noreturn type u1 u8 u16 u21 u32 u64 u128 usize void`,
    },
    rules: [
      SLASH_COMMENT,
      // A line of a multiline string.
      { triggers: '\\', pattern: /\\\\.*/y, type: 'string' },
      DOUBLE_QUOTED_STRING,
      CHARACTER_LITERAL,
      NUMBER,
      ANNOTATION,
    ],
  },
  detection: {
    strong: [
      /@(?:import|This|intCast|as|TypeOf|sizeOf)\(/,
      /\bfn \w+\(.*\) [\w.]*[!?*]?[\w[\]]+ \{/,
      /\bstd\.(?:debug|mem|heap|testing)\.|\[\]const u8|, \.\{/,
    ],
    weak: [/\bpub (?:const|fn)\b/, /\b(?:comptime|errdefer|orelse)\b/, /\btry \w.*;$/m],
  },
};
