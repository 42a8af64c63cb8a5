import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../../i18n/useMessages';
import { colors } from '../../../../shared/theme/tokens';
import { IconButton } from '../../../../shared/ui/IconButton';
import { useCodeEditor } from '../../hooks/useCodeEditor';
import { restoreSelection } from '../../text/commands';
import { LanguageButton } from './LanguageButton';
import { PasteButton } from './PasteButton';

export function CodeToolbar({ onExpand }: { onExpand: () => void }): ReactElement {
  const messages = useMessages();
  const { runCommand } = useCodeEditor();

  return (
    <View style={styles.toolbar}>
      <LanguageButton />
      <PasteButton />
      <IconButton
        icon="open_in_full"
        iconSize={18}
        label={messages.snippet.fullScreen}
        color={colors.secondaryForeground}
        onPress={() => {
          runCommand(restoreSelection);
          onExpand();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});
