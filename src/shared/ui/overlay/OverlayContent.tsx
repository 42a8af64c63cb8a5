import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsHeightCompact } from '../../hooks/useIsHeightCompact';
import { colors, spacing } from '../../theme/tokens';
import { Text } from '../Text';

const LIST_BODY_HEIGHT = 440;

export interface OverlayTitleProps {
  title: string;
  subtitle?: string;
}

export function OverlayTitle({ title, subtitle }: OverlayTitleProps): ReactElement {
  const isCompact = useIsHeightCompact();
  useAnnouncement(title);
  return (
    <View style={styles.titles}>
      <Text role="heading" variant="heading" numberOfLines={3}>
        {title}
      </Text>
      {subtitle !== undefined && !isCompact && (
        <Text variant="caption" color={colors.secondaryForeground} numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

export interface OverlayBodyProps {
  /**
   * 'form' scrolls padded, evenly spaced children, and 'rows' scrolls full-width ones. 'list' has a fixed height and
   * does not scroll, for children that hold a virtualized list.
   */
  layout?: 'form' | 'rows' | 'list';
  /** Buttons that stay visible while the body scrolls. They are hidden when the height is compact. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function OverlayBody({ layout = 'form', footer, children }: OverlayBodyProps): ReactElement {
  const isCompact = useIsHeightCompact();
  return (
    <>
      {layout === 'list' ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={layout === 'form' && styles.form}
        >
          {children}
        </ScrollView>
      )}
      {footer && !isCompact ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  list: { height: LIST_BODY_HEIGHT, flexShrink: 1 },
  scrollView: { flexGrow: 0 },
  form: { gap: spacing.md, paddingHorizontal: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
