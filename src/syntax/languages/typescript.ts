import { TYPESCRIPT_GRAMMAR } from '../rules/ecmascript';
import type { LanguageDefinition } from '../types';
import { javascript } from './javascript';

export const typescript: LanguageDefinition<'typescript'> = {
  key: 'typescript',
  name: 'TypeScript',
  color: '#4c9be8',
  aliases: ['ts'],
  extensions: ['ts', 'mts', 'cts'],
  grammar: TYPESCRIPT_GRAMMAR,
  detection: {
    base: javascript.detection,
    strong: [
      /[\w)]\??: (?:string|number|boolean|void|any|unknown|never)(?:\[\])?(?:[;,)]| [={|])/,
      /^export (?:interface|type|enum|abstract) |^import type |^declare \w|^type \w+(?:<.*>)? = (?:[{'"]|string \||.*;$)|^interface \w+.*\{\n\s*\w+\??: (?:[a-z]|.*;)/m,
      /\b(?:const|let) \w+: [A-Z][\w.]*(?:\[\]|<.*>) = [[({]|\): Promise<|\bas const\b|\b(?:Record|Partial|Omit|Pick|use[A-Z]\w+)<|\bkeyof \w/,
      /\bfunction \w*(?:<.*>\(|\((?:\w+|\{.*\})\??: )|\bconstructor ?\((?:public|private|readonly) |\((?:\w+|\{.*\}): [A-Z]\w*\) => [{(]/,
    ],
  },
};
