import type { ReactElement } from 'react';
import { useMessages } from '../../../../i18n/useMessages';
import type { PickerOption } from '../../../../shared/ui/overlay/PickerList';
import { PickerSheet } from '../../../../shared/ui/overlay/PickerSheet';
import { getLanguage, PLAIN_TEXT_KEY, searchLanguages } from '../../../../syntax';
import { useLanguageName } from '../../../snippets/hooks/useLanguageName';

interface LanguagePickerProps {
  language: string;
  onSelect: (languageKey: string) => void;
}

export function LanguagePicker({ language, onSelect }: LanguagePickerProps): ReactElement {
  const { editor } = useMessages();
  const getLanguageName = useLanguageName();

  function listOptions(query: string): PickerOption[] {
    const keys = searchLanguages(query).map(({ key }) => key);
    // The registry has only the English name of plain text.
    if (getLanguageName(PLAIN_TEXT_KEY).includes(query)) {
      keys.push(PLAIN_TEXT_KEY);
    }
    if (query === '') {
      keys.unshift(language);
    }
    return [...new Set(keys)].map(key => ({ value: key, label: getLanguageName(key), color: getLanguage(key).color }));
  }

  return (
    <PickerSheet
      title={editor.language}
      searchPlaceholder={editor.findLanguage}
      options={listOptions('')}
      filterOptions={listOptions}
      initialValues={[language]}
      onChange={([languageKey]) => onSelect(languageKey)}
    />
  );
}
