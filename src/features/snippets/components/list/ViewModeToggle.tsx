import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VIEW_MODES, type ViewMode } from '../../../../domain/settings';
import { useMessages } from '../../../../i18n/useMessages';
import { useSetting, useUpdateSettings } from '../../../../shared/hooks/useSettings';
import { colors, corners, outlineBorder } from '../../../../shared/theme/tokens';
import type { IconName } from '../../../../shared/ui/Icon';
import { IconButton } from '../../../../shared/ui/IconButton';

export const VIEW_MODE_ICONS: Record<ViewMode, IconName> = { grid: 'grid_view', list: 'view_agenda' };

export function ViewModeToggle(): ReactElement {
  const messages = useMessages();
  const selectedMode = useSetting('viewMode');
  const updateSettings = useUpdateSettings();

  return (
    <View role="radiogroup" aria-label={messages.library.view} style={styles.toggle}>
      <View style={styles.track}>
        {VIEW_MODES.map(viewMode => (
          <View key={viewMode} style={[styles.segment, viewMode === selectedMode && styles.selectedSegment]} />
        ))}
      </View>
      {VIEW_MODES.map(viewMode => (
        <IconButton
          key={viewMode}
          role="radio"
          aria-checked={viewMode === selectedMode}
          icon={VIEW_MODE_ICONS[viewMode]}
          iconSize={18}
          label={messages.common.viewModes[viewMode]}
          color={viewMode === selectedMode ? colors.foreground : colors.mutedForeground}
          isFilled={viewMode === selectedMode}
          onPress={() => updateSettings({ viewMode })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', marginLeft: 'auto' },
  track: {
    ...corners.control,
    ...outlineBorder,
    position: 'absolute',
    top: 7,
    bottom: 7,
    width: '100%',
    flexDirection: 'row',
    overflow: 'hidden',
  },
  segment: { flex: 1 },
  selectedSegment: { backgroundColor: colors.controlBackground },
});
