import { type ReactElement, useMemo, useState } from 'react';
import { findPlaceholders } from '../../../../domain/placeholders';
import type { Snippet } from '../../../../domain/snippet';
import { useMessages } from '../../../../i18n/useMessages';
import { Button } from '../../../../shared/ui/Button';
import { useOverlay } from '../../../../shared/ui/overlay/OverlayProvider';
import { FillInSheet, type ValuesByName } from './FillInSheet';

/** Renders nothing for code without placeholders. */
export function FillInButton({ snippet }: { snippet: Snippet }): ReactElement | null {
  const messages = useMessages();
  const showOverlay = useOverlay();
  const placeholders = useMemo(() => findPlaceholders(snippet.code), [snippet.code]);
  // The values outlive the sheet, so closing it by accident loses nothing.
  const [lastValues, setLastValues] = useState<ValuesByName>(new Map());

  if (placeholders.length === 0) {
    return null;
  }
  return (
    <Button
      icon="edit_note"
      label={messages.snippet.fillIn}
      onPress={() =>
        showOverlay(
          <FillInSheet
            snippet={snippet}
            placeholders={placeholders}
            initialValues={lastValues}
            onChange={setLastValues}
          />,
        )
      }
    />
  );
}
