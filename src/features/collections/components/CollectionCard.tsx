import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import type { Collection } from '../../../domain/collection';
import { useMessages } from '../../../i18n/useMessages';
import { colors, CONTENT_PADDING, spacing } from '../../../shared/theme/tokens';
import { Card } from '../../../shared/ui/Card';
import { ColorDot } from '../../../shared/ui/ColorDot';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useCollectionSummary } from '../hooks/useCollectionSummary';
import { LanguageBar } from './LanguageBar';

interface CollectionCardProps {
  collection: Collection;
  onPress: () => void;
  onLongPress: () => void;
}

export function CollectionCard({ collection, onPress, onLongPress }: CollectionCardProps): ReactElement {
  const messages = useMessages();
  const { countLabel, languagesLabel } = useCollectionSummary(collection);
  const longPressGesture = useLongPressGesture({ onActivate: onLongPress });

  return (
    <GestureDetector gesture={longPressGesture} touchAction="pan-y">
      <Card style={styles.card}>
        <Touchable
          aria-label={`${collection.name}, ${countLabel}`}
          accessibilityActions={[{ name: 'longpress', label: messages.collections.actions }]}
          onAccessibilityAction={onLongPress}
          onPress={onPress}
          // The gesture opens the menu. This handler only stops the release from counting as a press.
          onLongPress={() => undefined}
          style={styles.content}
          pressedStyle={styles.pressed}
        >
          <View>
            <View style={styles.header}>
              <ColorDot color={collection.color} size={12} />
              <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {collection.name}
              </Text>
            </View>
            <Text variant="caption" color={colors.mutedForeground}>
              {countLabel}
            </Text>
          </View>
          <View style={styles.languages}>
            <LanguageBar languageCounts={collection.languageCounts} />
            <Text variant="caption" color={colors.mutedForeground} numberOfLines={1}>
              {languagesLabel}
            </Text>
          </View>
        </Touchable>
      </Card>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: CONTENT_PADDING,
    paddingVertical: spacing.sm + 2,
  },
  pressed: { backgroundColor: colors.controlBackground },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  name: { flex: 1 },
  languages: { gap: spacing.xs },
});
