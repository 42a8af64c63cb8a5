import { type ReactElement, useState } from 'react';
import type { CollectionInput } from '../../../domain/collection';
import { useMessages } from '../../../i18n/useMessages';
import { ColorPicker } from '../../../shared/ui/ColorPicker';
import { Field } from '../../../shared/ui/Field';
import { NameDialog } from '../../../shared/ui/overlay/NameDialog';

interface CollectionDialogProps {
  title: string;
  submitLabel: string;
  initialInput: CollectionInput;
  saveCollection: (input: CollectionInput) => Promise<unknown>;
}

export function CollectionDialog({ initialInput, saveCollection, ...props }: CollectionDialogProps): ReactElement {
  const { collections } = useMessages();
  const [color, setColor] = useState(initialInput.color);

  return (
    <NameDialog {...props} initialName={initialInput.name} saveName={name => saveCollection({ name, color })}>
      <Field label={collections.color}>
        <ColorPicker label={collections.color} selectedColor={color} onSelect={setColor} />
      </Field>
    </NameDialog>
  );
}
