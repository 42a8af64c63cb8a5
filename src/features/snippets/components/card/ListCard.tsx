import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../../../i18n/formatTime';
import { useMessages } from '../../../../i18n/useMessages';
import { MIN_TOUCH_SIZE, spacing } from '../../../../shared/theme/tokens';
import { CodePreview } from '../../../../shared/ui/code/CodePreview';
import { Text } from '../../../../shared/ui/Text';
import { LanguageLabel } from '../LanguageLabel';
import { CardFrame } from './CardFrame';
import { CardTags } from './CardTags';
import type { SnippetCardProps } from './snippetCardProps';

const PADDING = 12;

export const ListCard = memo(function ListCardView(props: SnippetCardProps): ReactElement {
  const { snippet, width } = props;
  const messages = useMessages();
  const copyDetails = snippet.copyCount > 0 ? [messages.snippet.copyCount(snippet.copyCount)] : [];

  return (
    <CardFrame {...props} flagButtonsOffsets={{ right: 0, bottom: 0 }} copyButtonOffsets={{ right: 0, top: 3 }}>
      <View style={styles.header}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {snippet.title}
        </Text>
        <LanguageLabel
          language={snippet.language}
          details={[formatRelativeTime(snippet.updatedAt, messages), ...copyDetails]}
        />
      </View>
      <CodePreview code={snippet.previewCode} language={snippet.language} maxWidth={width} hasLineNumbers />
      <View style={styles.footer}>
        <CardTags tags={snippet.tags} width={width - PADDING - 2 * MIN_TOUCH_SIZE} />
      </View>
    </CardFrame>
  );
});

const styles = StyleSheet.create({
  header: { paddingLeft: PADDING, paddingRight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs + 2 },
  footer: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingLeft: PADDING },
});
