import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../shared/theme/tokens';
import { ColorDot } from '../../../shared/ui/ColorDot';
import { Text } from '../../../shared/ui/Text';
import { getLanguage } from '../../../syntax';
import { useLanguageName } from '../hooks/useLanguageName';

interface LanguageLabelProps {
  language: string;
  /** Facts that follow the name, such as "2 h ago". */
  details?: string[];
}

export function LanguageLabel({ language, details = [] }: LanguageLabelProps): ReactElement {
  const getLanguageName = useLanguageName();
  return (
    <View style={styles.label}>
      <ColorDot color={getLanguage(language).color} />
      <Text variant="caption" color={colors.mutedForeground} numberOfLines={1} style={styles.text}>
        <Text variant="caption" color={colors.secondaryForeground} style={styles.name}>
          {getLanguageName(language)}
        </Text>
        {details.map(detail => ` · ${detail}`).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  text: { flexShrink: 1 },
  name: { fontWeight: '500' },
});
