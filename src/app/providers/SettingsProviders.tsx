import { type PropsWithChildren, type ReactElement, useDeferredValue, useMemo } from 'react';
import { getMessages } from '../../i18n/getMessages';
import { MessagesContext } from '../../i18n/useMessages';
import { useServices } from '../../shared/hooks/useServices';
import { useSetting } from '../../shared/hooks/useSettings';
import { AccentContext, createAccent } from '../../shared/theme/accent';
import { CodeFontSizeContext } from '../../shared/theme/codeFont';

/** Each setting has its own context, so a change re-renders only the components that use it. */
export function SettingsProviders({ children }: PropsWithChildren): ReactElement {
  const { getDeviceLocale } = useServices();
  const locale = useSetting('locale');
  const accentColor = useSetting('accentColor');
  // A new size re-renders the code of every mounted screen, which must not block the slider.
  const fontSize = useDeferredValue(useSetting('fontSize'));
  const messages = useMemo(() => getMessages(locale, getDeviceLocale()), [getDeviceLocale, locale]);
  const accent = useMemo(() => createAccent(accentColor), [accentColor]);

  return (
    <MessagesContext value={messages}>
      <AccentContext value={accent}>
        <CodeFontSizeContext value={fontSize}>{children}</CodeFontSizeContext>
      </AccentContext>
    </MessagesContext>
  );
}
