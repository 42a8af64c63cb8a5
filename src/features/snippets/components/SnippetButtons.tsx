import type { ReactElement } from 'react';
import type { SnippetSummary } from '../../../domain/snippet';
import { useMessages } from '../../../i18n/useMessages';
import { useAccent } from '../../../shared/theme/accent';
import { colors } from '../../../shared/theme/tokens';
import { IconButton } from '../../../shared/ui/IconButton';
import type { SnippetActions } from '../hooks/useSnippetActions';

const CARD_ICON_SIZE = 20;

interface FlagButtonsProps {
  snippet: SnippetSummary;
  actions: SnippetActions;
  iconSize?: number;
}

/** The favorite and pin toggles. */
export function FlagButtons({ snippet, actions, iconSize = CARD_ICON_SIZE }: FlagButtonsProps): ReactElement {
  const { actionOn, favorite, unfavorite, pin, unpin } = useMessages().snippet;
  const accent = useAccent();
  const { title, isFavorite, isPinned } = snippet;

  return (
    <>
      <IconButton
        icon="star"
        iconSize={iconSize}
        label={actionOn(isFavorite ? unfavorite : favorite, title)}
        color={isFavorite ? colors.favorite : colors.mutedForeground}
        isFilled={isFavorite}
        onPress={() => actions.toggleFavorite(snippet)}
      />
      <IconButton
        icon="keep"
        iconSize={iconSize}
        label={actionOn(isPinned ? unpin : pin, title)}
        color={isPinned ? accent.color : colors.mutedForeground}
        isFilled={isPinned}
        onPress={() => actions.togglePin(snippet)}
      />
    </>
  );
}

interface CopyButtonProps {
  snippetTitle: string;
  onPress: () => void;
}

export function CopyButton({ snippetTitle, onPress }: CopyButtonProps): ReactElement {
  const { actionOn, copy } = useMessages().snippet;
  return (
    <IconButton icon="content_copy" iconSize={CARD_ICON_SIZE} label={actionOn(copy, snippetTitle)} onPress={onPress} />
  );
}
