import {
  BACKTICK_IDENTIFIER,
  createCodeRule,
  NESTED_BLOCK_COMMENT,
  NUMBER,
  PARENTHESES,
  SHEBANG,
  SLASH_COMMENT,
} from '../rules/common';
import { createStringRule } from '../rules/strings';
import type { LanguageDefinition } from '../types';

const INTERPOLATION = createCodeRule('\\(', ')');

export const swift: LanguageDefinition<'swift'> = {
  key: 'swift',
  name: 'Swift',
  color: '#f05138',
  aliases: ['swiftui'],
  extensions: ['swift'],
  grammar: {
    vocabulary: {
      keywords: `as associatedtype async await break case catch class continue default defer deinit didSet do else
        enum extension fallthrough false fileprivate for func guard if import in init inout internal is let nil
        operator private protocol public repeat rethrows return self Self static struct subscript super switch throw
        throws true try typealias var where while willSet`,
      contextualKeywords: `actor any convenience dynamic final get indirect infix lazy mutating nonisolated open
        optional override postfix prefix required set some unowned weak`,
    },
    identifierCharacters: '$',
    rules: [
      SHEBANG,
      SLASH_COMMENT,
      NESTED_BLOCK_COMMENT,
      { triggers: '#', pattern: /(#{1,8})"(?:\S|\s)*?(?:"\1|$)/y, type: 'string' },
      createStringRule('"""', { isMultiline: true, rules: [INTERPOLATION] }),
      createStringRule('"', { rules: [INTERPOLATION] }),
      BACKTICK_IDENTIFIER,
      // Attributes and compiler directives.
      { triggers: '@#', pattern: /[@#]\w+/y, type: 'keyword' },
      { triggers: 'f', pattern: /(func +)(\w+)/y, type: ['keyword', 'function'] },
      NUMBER,
      PARENTHESES,
    ],
  },
  detection: {
    strong: [
      /^import (?:Foundation|UIKit|SwiftUI|Combine|Cocoa|AppKit|XCTest)$/m,
      /\bfunc \w+(?:<.*>)?\((?:(?:\w+ )?\w+: |\) (?:->|async|throws))/,
      /\b(?:guard|if) (?:let|var) [a-z]\w* (?:=|else|\{)/,
      /"[^"\n\\]*\\\(\w[^\\\n]*\)/,
      /@(?:State|Published|objc|IBOutlet|MainActor|escaping)\b|: some View\b|^(?:extension|protocol) [A-Z]\w*(?::.*| where .*)? \{/m,
    ],
    weak: [
      /^\s*(?:let|var) \w+ = .*[^;]$/m,
      /\b(?:let|var) \w+: (?:\[|Int|String|Double|Bool)/,
      /\bfor \w+ in .*\{$/m,
      /\.\.<|\d\.\.\.\w/,
      /^\s*case \.?[a-zA-Z]\w*(?:[,(].*)?$/m,
      /^\s*(?:override )?(?:init\(|func )/m,
    ],
  },
};
