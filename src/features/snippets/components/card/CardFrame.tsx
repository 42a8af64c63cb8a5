import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../../../../shared/theme/accent';
import { colors, MIN_TOUCH_SIZE } from '../../../../shared/theme/tokens';
import { Card } from '../../../../shared/ui/Card';
import { CheckIndicator } from '../../../../shared/ui/CheckIndicator';
import { Layer } from '../../../../shared/ui/Layer';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useLanguageName } from '../../hooks/useLanguageName';
import { CopyButton, FlagButtons } from '../SnippetButtons';
import type { SnippetCardProps } from './snippetCardProps';

type Offsets = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

interface CardFrameProps extends SnippetCardProps {
  flagButtonsOffsets: Offsets;
  copyButtonOffsets: Offsets;
  /** The content, which leaves room for the buttons. */
  children: ReactNode;
}

/** The buttons lie over the pressable area instead of inside it, since VoiceOver skips nested controls. */
export function CardFrame({
  snippet,
  isOpen,
  isChecked,
  actions,
  onPress,
  onLongPress,
  flagButtonsOffsets,
  copyButtonOffsets,
  children,
}: CardFrameProps): ReactElement {
  const accent = useAccent();
  const getLanguageName = useLanguageName();
  const isSelecting = isChecked !== undefined;

  return (
    <Card style={[styles.card, (isChecked ?? isOpen) && { borderColor: accent.color }]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={`${snippet.title}, ${getLanguageName(snippet.language)}`}
        aria-checked={isChecked}
        aria-selected={isOpen}
        onPress={() => onPress(snippet.id)}
        onLongPress={() => onLongPress(snippet.id)}
        style={styles.content}
        pressedStyle={styles.pressed}
      >
        {children}
      </Touchable>
      <Layer isActive={!isSelecting} style={[styles.buttons, flagButtonsOffsets, isSelecting && styles.dimmed]}>
        <FlagButtons snippet={snippet} actions={actions} />
      </Layer>
      {isSelecting ? (
        <View style={[styles.checkIndicator, copyButtonOffsets]}>
          <CheckIndicator isChecked={isChecked} />
        </View>
      ) : (
        <View style={[styles.buttons, copyButtonOffsets]}>
          <CopyButton snippetTitle={snippet.title} onPress={() => actions.copySnippet(snippet.id)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-start' },
  pressed: { backgroundColor: colors.controlBackground },
  buttons: { position: 'absolute', flexDirection: 'row' },
  dimmed: { opacity: 0.4 },
  checkIndicator: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
