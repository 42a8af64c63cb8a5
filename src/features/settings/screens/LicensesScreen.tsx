import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import licenses from '../../../../assets/licenses/licenses.json';
import { useMessages } from '../../../i18n/useMessages';
import type { StackScreenProps } from '../../../shared/routes';
import { colors, CONTENT_PADDING, spacing } from '../../../shared/theme/tokens';
import { Header } from '../../../shared/ui/Header';
import { Row } from '../../../shared/ui/Row';
import { Screen } from '../../../shared/ui/Screen';
import { ScrollContent } from '../../../shared/ui/ScrollContent';
import { Section } from '../../../shared/ui/Section';
import { Text } from '../../../shared/ui/Text';

const HORIZONTAL_RULE = /^-+$/gm;
/** The license files are wrapped near 80 columns. A much shorter line is a heading, and keeps its line break. */
const WRAPPED_LINE = /^(.{50,})\n/gm;

function splitParagraphs(licenseText: string): string[] {
  const paragraphs = licenseText
    .replace(HORIZONTAL_RULE, '')
    .trim()
    .split(/\n{2,}/);
  return paragraphs.map(paragraph => paragraph.replace(/^ +| +$/gm, '').replace(WRAPPED_LINE, '$1 '));
}

export function LicensesScreen({ navigation }: StackScreenProps<'Licenses'>): ReactElement {
  const { settings } = useMessages();
  return (
    <Screen>
      <Header title={settings.licenses} onBack={navigation.goBack} />
      <ScrollContent>
        {licenses.map(({ name, licenseName, text }) => (
          <Section key={name}>
            <Row icon="license" label={name} description={licenseName} />
            <View style={styles.paragraphs}>
              {splitParagraphs(text).map((paragraph, index) => (
                <Text key={index} variant="caption" color={colors.secondaryForeground}>
                  {paragraph}
                </Text>
              ))}
            </View>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.sm, padding: CONTENT_PADDING },
});
