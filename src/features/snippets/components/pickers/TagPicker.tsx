import type { ReactElement } from 'react';
import { validateTag } from '../../../../domain/validation';
import { assertValid } from '../../../../domain/validationProblem';
import { useMessages } from '../../../../i18n/useMessages';
import { PickerSheet } from '../../../../shared/ui/overlay/PickerSheet';
import { QueryFallback } from '../../../../shared/ui/QueryFallback';
import { useTags } from '../../hooks/useTags';

/** Only validates `name`: the repository creates a tag when a snippet first uses it. */
async function parseTagName(name: string): Promise<string> {
  assertValid(validateTag(name));
  return name;
}

export function TagPicker({ onSelect }: { onSelect: (tagName: string) => void }): ReactElement {
  const { selection } = useMessages();
  const query = useTags();

  return (
    <PickerSheet
      title={selection.addTag}
      searchPlaceholder={selection.findOrCreateTag}
      emptyMessage={selection.noTags}
      options={(query.data ?? []).map(({ name, snippetCount }) => ({ value: name, label: name, count: snippetCount }))}
      fallback={query.data ? undefined : <QueryFallback query={query} />}
      createOption={parseTagName}
      onChange={([tagName]) => onSelect(tagName)}
    />
  );
}
