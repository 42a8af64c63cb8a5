import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { Button } from '../../../shared/ui/Button';
import { useCurrentOverlay } from '../../../shared/ui/overlay/OverlayLayer';

/** The only button of an overlay that asks for no decision. */
export function DoneButton({ label }: { label?: string }): ReactElement {
  const { common } = useMessages();
  const { close } = useCurrentOverlay();
  return <Button variant="primary" label={label ?? common.done} onPress={close} />;
}
