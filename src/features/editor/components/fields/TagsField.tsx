import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../../i18n/useMessages';
import { spacing } from '../../../../shared/theme/tokens';
import { Field, useInputBoxStyle } from '../../../../shared/ui/Field';
import { TagLabel } from '../../../../shared/ui/TagLabel';
import { TextInput, VERBATIM_INPUT_PROPS } from '../../../../shared/ui/TextInput';
import { Touchable } from '../../../../shared/ui/Touchable';
import { enterTagText, type TagEntry } from '../../form/tagEntry';
import { useEditorForm } from '../../hooks/useEditorForm';
import { ScrollTarget } from './ScrollTarget';
import { TagSuggestions } from './TagSuggestions';

export function TagsField(): ReactElement {
  const { editor } = useMessages();
  const { control, trigger } = useEditorForm();
  const { field: tagsField } = useController({ control, name: 'tags' });
  const { field: textField, fieldState } = useController({ control, name: 'pendingTag' });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(isFocused, fieldState.invalid);
  const tags = tagsField.value;
  const pendingTag = textField.value;

  function changeEntry(entry: TagEntry): void {
    tagsField.onChange(entry.tags);
    textField.onChange(entry.pendingTag);
    trigger('pendingTag');
  }

  function addTag(name: string): void {
    changeEntry(enterTagText(tags, `${name},`));
  }

  function removeTag(name: string): void {
    changeEntry({ tags: tags.filter(tag => tag !== name), pendingTag });
  }

  return (
    <ScrollTarget name="pendingTag" isFocused={isFocused}>
      <Field label={editor.tags} error={fieldState.error?.message}>
        <View style={[boxStyle, styles.box]}>
          {tags.map(tag => (
            <Touchable key={tag} aria-label={editor.removeTag(tag)} onPress={() => removeTag(tag)} style={styles.chip}>
              <TagLabel text={tag} isLarge trailingIcon="close" />
            </Touchable>
          ))}
          <TextInput
            {...VERBATIM_INPUT_PROPS}
            aria-label={editor.tags}
            placeholder={editor.tagsPlaceholder}
            value={pendingTag}
            enterKeyHint="done"
            submitBehavior={pendingTag === '' ? 'blurAndSubmit' : 'submit'}
            onChangeText={text => changeEntry(enterTagText(tags, text))}
            onSubmitEditing={() => addTag(pendingTag)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        {!fieldState.invalid && <TagSuggestions entry={{ tags, pendingTag }} onSelect={addTag} />}
      </Field>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs, paddingHorizontal: 8 },
  chip: { maxWidth: '100%' },
  input: { flexBasis: 96, flexGrow: 1, paddingHorizontal: spacing.xs },
});
