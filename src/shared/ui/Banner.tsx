import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { colors, CONTENT_PADDING, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MIN_CONTENT_WIDTH = 180;

interface BannerProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  message?: string;
  style?: ViewStyle;
  /** Text buttons or icon buttons. They move under the text when the row is too narrow. */
  children: ReactNode;
}

/** A notice above a screen's list. */
export function Banner({ icon, iconColor, title, message, style, children }: BannerProps): ReactElement {
  const { gutter } = useWindowLayout();
  const { fontScale } = useWindowDimensions();

  return (
    <Card style={[styles.banner, { marginHorizontal: gutter }, style]}>
      <View accessible style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <Icon name={icon} size={20} color={iconColor} />
        <View style={styles.labels}>
          <Text variant="label">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color={colors.secondaryForeground} numberOfLines={3}>
              {message}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: spacing.sm,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    paddingLeft: CONTENT_PADDING,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  actions: { flexDirection: 'row' },
});
