import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../../../i18n/useMessages';
import { colors, CONTENT_PADDING } from '../../../../shared/theme/tokens';
import { Icon } from '../../../../shared/ui/Icon';
import { useOverlay } from '../../../../shared/ui/overlay/OverlayProvider';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { LanguageLabel } from '../../../snippets/components/LanguageLabel';
import { useLanguageName } from '../../../snippets/hooks/useLanguageName';
import { useCodeEditor } from '../../hooks/useCodeEditor';
import { useEditorForm } from '../../hooks/useEditorForm';
import { LanguagePicker } from './LanguagePicker';

export function LanguageButton(): ReactElement {
  const { editor } = useMessages();
  const showOverlay = useOverlay();
  const getLanguageName = useLanguageName();
  const { setValue } = useEditorForm();
  const { language, isLanguageDetected } = useCodeEditor();
  const formatLabel = isLanguageDetected ? editor.detectedLanguage : editor.currentLanguage;

  function chooseLanguage(languageKey: string): void {
    setValue('language', languageKey, { shouldDirty: true });
    setValue('isLanguageChosen', true, { shouldDirty: true });
  }

  return (
    <Touchable
      aria-label={formatLabel(getLanguageName(language))}
      onPress={() => showOverlay(<LanguagePicker language={language} onSelect={chooseLanguage} />)}
      style={styles.button}
    >
      <LanguageLabel language={language} />
      <Icon name="keyboard_arrow_down" size={18} />
      {isLanguageDetected && (
        <Text variant="caption" color={colors.mutedForeground} numberOfLines={1} style={styles.note}>
          {editor.detected}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    marginRight: 'auto',
    paddingHorizontal: CONTENT_PADDING,
  },
  note: { flexShrink: 1 },
});
