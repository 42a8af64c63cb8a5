import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EXTERNAL_SOURCES, type ExternalSource } from '../../../formats/importSource';
import { useMessages } from '../../../i18n/useMessages';
import type { StackScreenProps } from '../../../shared/routes';
import { colors } from '../../../shared/theme/tokens';
import { Header } from '../../../shared/ui/Header';
import type { IconName } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollContent } from '../../../shared/ui/ScrollContent';
import { Section } from '../../../shared/ui/Section';
import { Text } from '../../../shared/ui/Text';
import { useImportFromSource } from '../hooks/useImportFromSource';

const APP_SOURCES = EXTERNAL_SOURCES.filter(source => source !== 'files');
const SOURCE_ICONS: Record<ExternalSource, IconName> = {
  vscode: 'code',
  masscode: 'code_blocks',
  snippetslab: 'science',
  bytestash: 'archive',
  raycast: 'keyboard_command_key',
  pet: 'terminal',
  gist: 'data_object',
  files: 'description',
};

export function ImportSourcesScreen({ navigation }: StackScreenProps<'ImportSources'>): ReactElement {
  const { importSources } = useMessages();
  const importFromSource = useImportFromSource();

  function renderSourceRow(source: ExternalSource): ReactElement {
    const { name, hint } = importSources.sources[source];
    return (
      <Row
        key={source}
        icon={SOURCE_ICONS[source]}
        label={name}
        description={hint}
        onPress={() => importFromSource(source)}
      />
    );
  }

  return (
    <Screen>
      <Header title={importSources.title} onBack={navigation.goBack} />
      <ScrollContent>
        <Text color={colors.secondaryForeground} style={styles.introduction}>
          {importSources.introduction}
        </Text>
        <Section title={importSources.appsSection}>{APP_SOURCES.map(renderSourceRow)}</Section>
        <Section title={importSources.filesSection}>{renderSourceRow('files')}</Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 2 },
});
