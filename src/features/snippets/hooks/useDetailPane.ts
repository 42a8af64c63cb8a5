import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import { type SnippetTarget, type SplitViewParams, useStackNavigation } from '../../../shared/routes';

type SplitViewParamList = Record<string, SplitViewParams | undefined>;

interface DetailPane {
  /** The snippet in the pane. A phone opens the detail as a screen of its own instead. */
  detail: SnippetTarget | undefined;
  openDetail(target: SnippetTarget): void;
  closeDetail(): void;
}

/** The pane's snippet is a route param, so that the editor can open a new snippet in it. */
export function useDetailPane(): DetailPane {
  const { isTablet } = useWindowLayout();
  const { navigate } = useStackNavigation();
  const { setParams } = useNavigation<NavigationProp<SplitViewParamList>>();
  const { params } = useRoute<RouteProp<SplitViewParamList>>();

  const openDetail = useCallback(
    (target: SnippetTarget) => (isTablet ? setParams({ detail: target }) : navigate('SnippetDetail', target)),
    [isTablet, navigate, setParams],
  );
  const closeDetail = useCallback(() => setParams({ detail: undefined }), [setParams]);

  return { detail: params?.detail, openDetail, closeDetail };
}
