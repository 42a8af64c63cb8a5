import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Snippet } from '../../../../domain/snippet';
import { formatDateTime } from '../../../../i18n/formatTime';
import { useMessages } from '../../../../i18n/useMessages';
import { useStackNavigation } from '../../../../shared/routes';
import { colors, CONTENT_PADDING, spacing } from '../../../../shared/theme/tokens';
import { ColorDot } from '../../../../shared/ui/ColorDot';
import { Icon } from '../../../../shared/ui/Icon';
import { Row } from '../../../../shared/ui/Row';
import { Section } from '../../../../shared/ui/Section';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useOpenSearch } from '../../hooks/useOpenSearch';

export function DetailMetadata({ snippet }: { snippet: Snippet }): ReactElement {
  const messages = useMessages();
  const openSearch = useOpenSearch();
  const { category, collections } = snippet;

  return (
    <Section>
      <Row
        label={messages.snippet.category}
        value={category?.name ?? messages.common.none}
        onPress={category ? () => openSearch({ categoryIds: [category.id] }) : undefined}
      />
      {collections.length > 0 ? (
        <CollectionsRow collections={collections} />
      ) : (
        <Row label={messages.snippet.collections} value={messages.common.none} />
      )}
      <Row label={messages.snippet.copyCountLabel} value={messages.snippet.copyCountValue(snippet.copyCount)} />
      <Row label={messages.snippet.updated} value={formatDateTime(snippet.updatedAt, messages)} />
      <Row label={messages.snippet.created} value={formatDateTime(snippet.createdAt, messages)} />
    </Section>
  );
}

function CollectionsRow({ collections }: Pick<Snippet, 'collections'>): ReactElement {
  const messages = useMessages();
  const navigation = useStackNavigation();

  return (
    <View style={styles.row}>
      <Text style={styles.label}>{messages.snippet.collections}</Text>
      <View style={styles.links}>
        {collections.map(({ id, name, color }) => (
          <Touchable
            key={id}
            aria-label={messages.snippet.openCollection(name)}
            onPress={() => navigation.navigate('CollectionDetail', { collectionId: id })}
            style={styles.link}
          >
            <ColorDot color={color} />
            <Text color={colors.secondaryForeground} numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Icon name="chevron_right" size={20} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: CONTENT_PADDING },
  label: { paddingVertical: CONTENT_PADDING - 1 },
  links: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  name: { flexShrink: 1 },
});
