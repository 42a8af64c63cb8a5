import fs from 'node:fs';
import path from 'node:path';
import { PLAIN_TEXT_KEY, searchLanguages } from '../../src/syntax';

export const LANGUAGE_KEYS = searchLanguages('')
  .map(language => language.key)
  .filter(key => key !== PLAIN_TEXT_KEY);

export function readSample(languageKey: string): string {
  return fs.readFileSync(path.join(__dirname, '../../bench/syntax/samples', `${languageKey}.txt`), 'utf8');
}
