import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, fontFamilies } from '../../../../shared/theme/tokens';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { type CodeUpdate, useCodeEditor } from '../../hooks/useCodeEditor';

interface KeyProps {
  /** The screen reader label. A key without `icon` also shows it. */
  label: string;
  icon?: IconName;
  disabled?: boolean;
  command: CodeUpdate;
}

export function Key({ label, icon, disabled, command }: KeyProps): ReactElement {
  const { runCommand, setHasFocus } = useCodeEditor();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      isRepeatable
      onPress={() => runCommand(command)}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
    >
      <View style={styles.keycap}>
        {icon ? (
          <Icon name={icon} size={20} color={colors.foreground} />
        ) : (
          <Text allowFontScaling={false} style={styles.symbol}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keycap: {
    ...corners.control,
    justifyContent: 'center',
    width: 45,
    height: 38,
    marginHorizontal: 3,
    backgroundColor: colors.controlBackground,
  },
  symbol: { fontFamily: fontFamilies.code, fontSize: 17, textAlign: 'center', userSelect: 'none' },
});
