import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { useSetting, useUpdateSettings } from '../../../shared/hooks/useSettings';
import { CONTENT_PADDING, spacing } from '../../../shared/theme/tokens';
import { ColorPicker } from '../../../shared/ui/ColorPicker';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { Row } from '../../../shared/ui/Row';
import { Section } from '../../../shared/ui/Section';
import { Text } from '../../../shared/ui/Text';
import { FontSizeControl } from './FontSizeControl';
import { LanguageSheet } from './LanguageSheet';

export function AppearanceSection(): ReactElement {
  const { settings } = useMessages();
  const showOverlay = useOverlay();
  const updateSettings = useUpdateSettings();
  const selectedColor = useSetting('accentColor');
  const locale = useSetting('locale');

  return (
    <Section title={settings.appearanceSection}>
      <FontSizeControl />
      <View style={styles.accent}>
        <Text style={styles.accentLabel}>{settings.accentColor}</Text>
        <ColorPicker
          label={settings.accentColor}
          selectedColor={selectedColor}
          onSelect={accentColor => updateSettings({ accentColor })}
        />
      </View>
      <Row
        icon="language"
        label={settings.language}
        value={settings.localeNames[locale]}
        onPress={() => showOverlay(<LanguageSheet />)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  accent: { paddingTop: 12, paddingBottom: spacing.xs },
  accentLabel: { paddingHorizontal: CONTENT_PADDING, paddingBottom: 2 },
});
