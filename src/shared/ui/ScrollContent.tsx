import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { MAX_FORM_WIDTH, spacing } from '../theme/tokens';

interface ScrollContentProps extends Omit<ScrollViewProps, 'contentContainerStyle'> {
  ref?: Ref<ScrollView>;
  /** Lifts the limit of `MAX_FORM_WIDTH`. */
  isFullWidth?: boolean;
}

/** The scrolling body of a screen: a centered column of evenly spaced blocks. */
export function ScrollContent({ isFullWidth, ...props }: ScrollContentProps): ReactElement {
  const { gutter } = useWindowLayout();
  const padding = { paddingHorizontal: gutter, paddingBottom: useBottomInset() + spacing.lg };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.column, padding, !isFullWidth && styles.formWidth]}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md, paddingTop: spacing.md },
  formWidth: { alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH },
});
