import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { colors, CONTENT_PADDING, corners, spacing } from '../theme/tokens';
import { Card } from './Card';

/** Most reads finish sooner, and would only make the skeleton flash. */
const SKELETON_DELAY_MS = 150;
const BAR_WIDTHS = ['55%', '30%', '90%', '75%', '45%'] as const;
const CARD_OPACITIES = [1, 0.7, 0.4];

export function SkeletonCard({ opacity = 1 }: { opacity?: number }): ReactElement {
  return (
    <Card style={[styles.card, { opacity }]}>
      {BAR_WIDTHS.map(width => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </Card>
  );
}

/** The loading state of a screen or a sheet. */
export function Skeleton(): ReactElement {
  const messages = useMessages();
  const { gutter } = useWindowLayout();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return <View style={styles.container} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={messages.common.loading}
      style={[styles.container, { padding: gutter }]}
    >
      {CARD_OPACITIES.map(opacity => (
        <SkeletonCard key={opacity} opacity={opacity} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
  card: { gap: spacing.md, padding: CONTENT_PADDING, paddingVertical: spacing.lg },
  bar: { ...corners.excerpt, height: 12, backgroundColor: colors.controlBackground },
});
