import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, corners, outlineBorder, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: string;
  illustration?: ReactNode;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, iconColor, illustration, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={30} color={iconColor} />
        </View>
      )}
      <View style={styles.column}>
        <Text role="heading" variant="heading" numberOfLines={4} style={styles.title}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color={colors.secondaryForeground} style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  iconTile: {
    ...corners.sheet,
    ...outlineBorder,
    width: 64,
    height: 64,
    justifyContent: 'center',
    backgroundColor: colors.cardBackground,
  },
  column: { width: '100%', maxWidth: 310, gap: spacing.sm },
  title: { fontSize: 20, lineHeight: 26, textAlign: 'center' },
  message: { textAlign: 'center' },
});
