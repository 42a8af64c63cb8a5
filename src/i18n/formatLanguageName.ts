import { getLanguage, PLAIN_TEXT_KEY } from '../syntax';
import type { Messages } from './messages';

/** "Plain text" is the only name that is translated. */
export function formatLanguageName(languageKey: string, messages: Messages): string {
  return languageKey === PLAIN_TEXT_KEY ? messages.snippet.plainText : getLanguage(languageKey).name;
}
