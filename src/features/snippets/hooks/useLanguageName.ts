import { formatLanguageName } from '../../../i18n/formatLanguageName';
import { useMessages } from '../../../i18n/useMessages';

/** Returns a function from language key to display name. */
export function useLanguageName(): (languageKey: string) => string {
  const messages = useMessages();
  return languageKey => formatLanguageName(languageKey, messages);
}
