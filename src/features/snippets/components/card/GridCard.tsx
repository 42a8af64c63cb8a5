import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREVIEW_LINE_COUNT } from '../../../../domain/snippet';
import { formatRelativeTime } from '../../../../i18n/formatTime';
import { useMessages } from '../../../../i18n/useMessages';
import { colors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../../../shared/theme/tokens';
import { CodePreview } from '../../../../shared/ui/code/CodePreview';
import { Text } from '../../../../shared/ui/Text';
import { LanguageLabel } from '../LanguageLabel';
import { CardFrame } from './CardFrame';
import { CardTags } from './CardTags';
import type { SnippetCardProps } from './snippetCardProps';

export const GridCard = memo(function GridCardView(props: SnippetCardProps): ReactElement {
  const { snippet, width } = props;
  const messages = useMessages();

  return (
    <CardFrame {...props} flagButtonsOffsets={{ left: 0, bottom: 0 }} copyButtonOffsets={{ right: 0, bottom: 0 }}>
      <View style={styles.header}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {snippet.title}
        </Text>
        <LanguageLabel language={snippet.language} />
      </View>
      <CodePreview
        code={snippet.previewCode}
        language={snippet.language}
        maxWidth={width}
        minLineCount={PREVIEW_LINE_COUNT}
        isCompact
      />
      <View style={styles.footer}>
        {snippet.tags.length > 0 ? (
          <CardTags tags={snippet.tags} width={width - 2 * spacing.sm} />
        ) : (
          <Text
            variant="tag"
            color={colors.mutedForeground}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.time}
          >
            {formatRelativeTime(snippet.updatedAt, messages)}
          </Text>
        )}
      </View>
    </CardFrame>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs + 2 },
  title: { fontSize: 14 },
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: MIN_TOUCH_SIZE - 2 },
  time: { paddingVertical: 2 },
});
