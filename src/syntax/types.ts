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

export interface LanguageInfo {
  key: string;
  name: string;
  color: string;
}

export interface LanguageDefinition<Key extends string> extends LanguageInfo {
  key: Key;
  aliases?: string[];
  extensions: string[];
  fileNames?: string[];
}
