export type TokenType =
  | 'plain'
  | 'keyword'
  | 'string'
  | 'comment'
  | 'number'
  | 'punctuation'
  | 'function'
  | 'type'
  | 'key'
  | 'inserted'
  | 'deleted';

export interface Token {
  text: string;
  type: TokenType;
}

/** A capture group is one token, or code in a language that is fixed or named by another group. */
export type CaptureType = TokenType | { language: string } | { languageGroup: number };

export interface Rule {
  /**
   * Literal text, or a sticky regular expression. Only a rule with `push` or `pop` may match empty text.
   * Write `(?:\S|\s)*?` for `[^]*?`: Hermes first runs a lazy one-character loop to the end of the input.
   */
  pattern: string | RegExp;
  /** The characters at which a regular expression is tried. Default: all but whitespace. */
  triggers?: string;
  /** The previous character, ignoring spaces and tabs, must be one of these. The input starts after a "\n". */
  precededBy?: string;
  /** The type of the match, or of each capture group when the groups make up the whole match. */
  type: TokenType | CaptureType[];
  /** After the match, returns to the grammar that pushed the current one. Applied before `push`. */
  pop?: boolean;
  /** After the match, continues with this grammar. */
  push?: Grammar;
}

/** Classifies identifiers. Each list is separated by whitespace. */
export interface Vocabulary {
  keywords?: string;
  /** Keywords only before an operand: `type` in `type Id = string`, but not in `type = 1`. */
  contextualKeywords?: string;
  types?: string;
  /** The lists must then be in lowercase. */
  ignoreCase?: boolean;
  /** The type of an unlisted identifier directly before "(". Default: function. */
  callType?: TokenType;
  /** The type of an unlisted identifier in PascalCase. Default: type. */
  pascalCaseType?: TokenType;
  /** The type of an identifier that is both. Default: `pascalCaseType`, as for a constructor. */
  pascalCaseCallType?: TokenType;
}

/** One state of the scanner: a language's top level (its root), or a region such as a string. */
export interface Grammar {
  /** Tried in order at the start of each token; the first match wins. */
  rules: Rule[];
  /** With a vocabulary, text that no rule matches is split into identifiers and punctuation. */
  vocabulary?: Vocabulary;
  /** Without a vocabulary, text that no rule matches has this type. Default: plain. */
  textType?: TokenType;
  /** Characters of identifiers besides letters, digits and "_". */
  identifierCharacters?: string;
  /** The region holds ordinary code: it is the root grammar, with `rules` tried first. */
  extendsRoot?: boolean;
}

/** Each pattern counts once, however often it matches. */
export interface DetectionRules {
  /** Syntax that few other languages have. One match is enough for a suggestion. */
  strong: RegExp[];
  /** Syntax that several languages share. */
  weak?: RegExp[];
  /** The rules of a language that this one extends. They count once a `strong` pattern matches. */
  base?: DetectionRules;
}

export interface LanguageInfo {
  key: string;
  name: string;
  color: string;
}

export interface LanguageDefinition<Key extends string> extends LanguageInfo {
  key: Key;
  /** Lowercase names that other tools, Markdown fences and shebang lines use. */
  aliases?: string[];
  /** Lowercase, without the dot. */
  extensions: string[];
  /** Lowercase. */
  fileNames?: string[];
  grammar: Grammar;
  detection: DetectionRules;
}
