import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import type { TabParamList } from '../../../shared/routes';
import { colors } from '../../../shared/theme/tokens';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { Layer } from '../../../shared/ui/Layer';
import { Screen } from '../../../shared/ui/Screen';
import { useDetailPane } from '../hooks/useDetailPane';
import { SnippetDetail } from './detail/SnippetDetail';

/**
 * A screen whose children are a list of snippets. A tablet adds a detail pane: beside the list in landscape, and over
 * it in portrait. Both panes stay mounted and laid out, so a rotation loses no state.
 */
export function SplitView({ children }: PropsWithChildren): ReactElement {
  const { library } = useMessages();
  const { isTablet, isSplit } = useWindowLayout();
  const { detail, openDetail, closeDetail } = useDetailPane();
  const isListCovered = !isSplit && detail !== undefined;
  const isDetailVisible = isSplit || detail !== undefined;
  const canReturnToList = useIsFocused() && isListCovered;
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();

  useBackButton(canReturnToList, closeDetail);
  useEffect(
    () => (canReturnToList ? navigation.addListener('tabPress', closeDetail) : undefined),
    [canReturnToList, closeDetail, navigation],
  );

  return (
    <Screen>
      <View style={styles.panes}>
        <Layer isActive={!isListCovered} style={styles.pane}>
          {children}
        </Layer>
        {/* An open snippet also stays open when a tablet's window is resized to the width of a phone. */}
        {(isTablet || isDetailVisible) && (
          <Layer
            isActive={isDetailVisible}
            style={[
              styles.pane,
              isSplit ? styles.sidePane : StyleSheet.absoluteFill,
              !isDetailVisible && styles.hidden,
            ]}
          >
            {detail ? (
              <SnippetDetail
                key={detail.snippetId}
                {...detail}
                hasBackButton={!isSplit}
                onOpenSnippet={openDetail}
                onClose={closeDetail}
              />
            ) : (
              <>
                <Header />
                <EmptyState icon="code_blocks" title={library.noSelectionTitle} message={library.noSelectionMessage} />
              </>
            )}
          </Layer>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, backgroundColor: colors.background },
  sidePane: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  hidden: { opacity: 0 },
});
