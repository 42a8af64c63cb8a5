import type { ReactElement } from 'react';
import { VIEW_MODES } from '../../../domain/settings';
import { useMessages } from '../../../i18n/useMessages';
import { useSetting, useUpdateSettings } from '../../../shared/hooks/useSettings';
import { MenuSheet } from '../../../shared/ui/overlay/MenuSheet';
import { VIEW_MODE_ICONS } from '../../snippets/components/list/ViewModeToggle';

export function ViewModeSheet(): ReactElement {
  const { common, settings } = useMessages();
  const selectedMode = useSetting('viewMode');
  const updateSettings = useUpdateSettings();

  const items = VIEW_MODES.map(viewMode => ({
    icon: VIEW_MODE_ICONS[viewMode],
    label: common.viewModes[viewMode],
    isSelected: viewMode === selectedMode,
    onPress: () => updateSettings({ viewMode }),
  }));
  return <MenuSheet title={settings.defaultView} items={items} />;
}
