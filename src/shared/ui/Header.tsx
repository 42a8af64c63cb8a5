import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { colors, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The width that each side keeps free of the title. It fits two icon buttons or one text button. */
const ACTIONS_WIDTH = 96;

export interface HeaderProps {
  title?: string;
  titleIcon?: ReactNode;
  /** Adds the Back button. */
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, titleIcon, onBack, leading, trailing }: HeaderProps): ReactElement {
  const messages = useMessages();
  const sideStyle = { minWidth: leading || trailing ? ACTIONS_WIDTH : MIN_TOUCH_SIZE };
  return (
    <View style={styles.header}>
      <View style={[styles.leading, sideStyle]}>
        {onBack && <IconButton icon="arrow_back_ios_new" iconSize={20} label={messages.common.back} onPress={onBack} />}
        {leading}
      </View>
      <View style={styles.center}>
        {titleIcon}
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.trailing, sideStyle]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  leading: { flexDirection: 'row' },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs + 2 },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
