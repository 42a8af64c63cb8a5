import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMessages } from '../../../../i18n/useMessages';
import { spacing } from '../../../../shared/theme/tokens';
import { Chip } from '../../../../shared/ui/Chip';
import { useTags } from '../../../snippets/hooks/useTags';
import { suggestTags, type TagEntry } from '../../form/tagEntry';

interface TagSuggestionsProps {
  entry: TagEntry;
  onSelect: (name: string) => void;
}

export function TagSuggestions({ entry, onSelect }: TagSuggestionsProps): ReactElement | null {
  const { editor } = useMessages();
  const names = suggestTags(useTags().data ?? [], entry);

  if (names.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {names.map(name => (
        <Chip key={name} icon="add" label={name} aria-label={editor.addTag(name)} onPress={() => onSelect(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than the chip, and already supplies this space.
  scrollView: { marginVertical: -spacing.xs },
  chips: { gap: spacing.xs },
});
