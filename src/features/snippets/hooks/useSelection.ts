import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBackButton } from '../../../shared/hooks/useBackButton';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly these snippets. */
  selectSnippets(snippetIds: string[]): void;
  /** Also enters selection mode. */
  toggleSnippet(snippetId: string): void;
  stopSelecting(): void;
}

/** Selection mode of a list. Android Back and leaving the screen end it. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const stopSelecting = useCallback(() => setSelectedIds(null), []);
  const toggleSnippet = useCallback((snippetId: string) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(snippetId)) {
        nextIds.add(snippetId);
      }
      return nextIds;
    });
  }, []);

  useBackButton(selectedIds !== null, stopSelecting);
  useFocusEffect(useCallback(() => stopSelecting, [stopSelecting]));

  return {
    selectedIds,
    selectSnippets: snippetIds => setSelectedIds(new Set(snippetIds)),
    toggleSnippet,
    stopSelecting,
  };
}
