import type { ReactElement } from 'react';
import { SORT_MODES, type SortMode } from '../../../../domain/settings';
import { useMessages } from '../../../../i18n/useMessages';
import { useSetting, useUpdateSettings } from '../../../../shared/hooks/useSettings';
import type { IconName } from '../../../../shared/ui/Icon';
import { MenuSheet } from '../../../../shared/ui/overlay/MenuSheet';

const SORT_MODE_ICONS: Record<SortMode, IconName> = {
  recent: 'schedule',
  title: 'sort_by_alpha',
  copies: 'content_copy',
};

export function SortSheet(): ReactElement {
  const messages = useMessages();
  const selectedMode = useSetting('sortMode');
  const updateSettings = useUpdateSettings();

  const items = SORT_MODES.map(sortMode => ({
    icon: SORT_MODE_ICONS[sortMode],
    label: messages.common.sortModes[sortMode],
    isSelected: sortMode === selectedMode,
    onPress: () => updateSettings({ sortMode }),
  }));
  return <MenuSheet title={messages.library.sortBy} items={items} />;
}
