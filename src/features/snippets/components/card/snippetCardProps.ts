import type { SnippetSummary } from '../../../../domain/snippet';
import type { SnippetActions } from '../../hooks/useSnippetActions';

export interface SnippetCardProps {
  snippet: SnippetSummary;
  width: number;
  /** True when the detail pane shows this snippet. */
  isOpen: boolean;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  actions: SnippetActions;
  onPress: (snippetId: string) => void;
  onLongPress: (snippetId: string) => void;
}
