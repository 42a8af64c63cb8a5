import { useEffect, useEffectEvent } from 'react';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import { type StackParamList, useStackNavigation } from '../../../shared/routes';

/** Leaves the editor for the saved snippet's detail. As an effect, it runs after the discard prompt is disabled. */
export function useExitAfterSave(params: StackParamList['Editor'], savedSnippetId: string | undefined): void {
  const navigation = useStackNavigation();
  const { isTablet } = useWindowLayout();

  const showDetail = useEffectEvent((snippetId: string) => {
    const detail = { snippetId };
    if (params.isSnippetOpen) {
      navigation.goBack();
    } else if (!isTablet) {
      navigation.replace('SnippetDetail', detail);
    } else if (params.collectionId !== undefined) {
      navigation.popTo('CollectionDetail', { collectionId: params.collectionId, detail });
    } else {
      navigation.popTo('Tabs', { screen: 'Library', params: { detail } });
    }
  });

  useEffect(() => {
    if (savedSnippetId !== undefined) {
      showDetail(savedSnippetId);
    }
  }, [savedSnippetId]);
}
