import { useMessages } from '../../../i18n/useMessages';
import { getLanguage, PLAIN_TEXT_KEY } from '../../../syntax';

/** Returns a function from language key to display name. "Plain text" is the only name that is translated. */
export function useLanguageName(): (languageKey: string) => string {
  const messages = useMessages();
  return languageKey => (languageKey === PLAIN_TEXT_KEY ? messages.snippet.plainText : getLanguage(languageKey).name);
}
