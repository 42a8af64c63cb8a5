import type { ReactElement } from 'react';
import { LOCALE_SETTINGS } from '../../../domain/settings';
import { useMessages } from '../../../i18n/useMessages';
import { useSetting, useUpdateSettings } from '../../../shared/hooks/useSettings';
import { MenuSheet } from '../../../shared/ui/overlay/MenuSheet';

export function LanguageSheet(): ReactElement {
  const { settings } = useMessages();
  const selectedLocale = useSetting('locale');
  const updateSettings = useUpdateSettings();

  const items = LOCALE_SETTINGS.map(locale => ({
    label: settings.localeNames[locale],
    isSelected: locale === selectedLocale,
    onPress: () => updateSettings({ locale }),
  }));
  return <MenuSheet title={settings.language} items={items} />;
}
