import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { CodeField } from './fields/CodeField';
import { FormTextField } from './fields/FormTextField';
import { GroupingFields } from './fields/GroupingFields';
import { TagsField } from './fields/TagsField';

interface EditorFieldsProps {
  onExpandCode: () => void;
}

export const EditorFields = memo(function EditorFieldsView({ onExpandCode }: EditorFieldsProps): ReactElement {
  const { editor } = useMessages();
  return (
    <>
      <FormTextField
        name="title"
        label={editor.title}
        placeholder={editor.titlePlaceholder}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <CodeField onExpand={onExpandCode} />
      <FormTextField
        name="description"
        label={editor.description}
        placeholder={editor.descriptionPlaceholder}
        multiline
        style={styles.description}
      />
      <TagsField />
      <GroupingFields />
    </>
  );
});

const styles = StyleSheet.create({
  description: { minHeight: 64 },
});
