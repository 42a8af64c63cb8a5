import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchFilters } from '../domain/search';

export interface CodeMatch {
  lineNumber: number;
  searchTerms: string[];
}

export interface SnippetTarget {
  snippetId: string;
  /** The line that the detail scrolls to and marks. */
  match?: CodeMatch;
}

/** The params of a screen that shows the detail in a pane on tablets. */
export interface SplitViewParams {
  detail?: SnippetTarget;
}

export type TabParamList = {
  Library: SplitViewParams | undefined;
  Collections: undefined;
  Search: (SplitViewParams & { filters?: Partial<SearchFilters> }) | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SnippetDetail: SnippetTarget;
  FullScreenCode: SnippetTarget & { focusedLineIndex?: number; isWrapped: boolean; isHighlightForced: boolean };
  Editor: {
    /** Null creates a snippet, which starts in `collectionId`. */
    snippetId: string | null;
    collectionId?: string;
    /** True when the previous screen already shows this snippet, so that Save only goes back. */
    isSnippetOpen?: boolean;
  };
  History: { snippetId: string };
  CollectionDetail: SplitViewParams & { collectionId: string };
  AddSnippets: { collectionId: string };
  Taxonomy: undefined;
  ImportSources: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<TabParamList, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
