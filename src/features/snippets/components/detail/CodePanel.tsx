import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Snippet } from '../../../../domain/snippet';
import { useMessages } from '../../../../i18n/useMessages';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import { type CodeMatch, useStackNavigation } from '../../../../shared/routes';
import { colors, CONTENT_PADDING } from '../../../../shared/theme/tokens';
import { Card } from '../../../../shared/ui/Card';
import { countLines } from '../../../../shared/ui/code/tokenizeForDisplay';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useOpenSearch } from '../../hooks/useOpenSearch';
import { LanguageLabel } from '../LanguageLabel';
import { SnippetCode } from './SnippetCode';
import { WrapButton } from './WrapButton';

const MAX_WINDOW_HEIGHT_RATIO = 0.6;

interface CodePanelProps {
  snippet: Snippet;
  match?: CodeMatch;
}

export function CodePanel({ snippet, match }: CodePanelProps): ReactElement {
  const messages = useMessages();
  const navigation = useStackNavigation();
  const { height } = useWindowLayout();
  const getLanguageName = useLanguageName();
  const openSearch = useOpenSearch();
  const [isWrapped, setIsWrapped] = useState(false);
  const [isHighlightForced, setIsHighlightForced] = useState(false);
  const { id: snippetId, code, language } = snippet;
  const lineCount = useMemo(() => countLines(code), [code]);
  const matchLineIndex = match && match.lineNumber - 1;
  const scrolledLineIndex = useRef(matchLineIndex);

  function openFullScreen(): void {
    const focusedLineIndex = scrolledLineIndex.current;
    navigation.navigate('FullScreenCode', { snippetId, match, focusedLineIndex, isWrapped, isHighlightForced });
  }

  return (
    <Card>
      <View style={styles.header}>
        <Touchable
          aria-label={messages.snippet.searchByLanguage(getLanguageName(language))}
          onPress={() => openSearch({ languages: [language] })}
          style={styles.language}
        >
          <LanguageLabel language={language} details={[messages.snippet.lineCount(lineCount)]} />
        </Touchable>
        <WrapButton isWrapped={isWrapped} onChange={setIsWrapped} />
        <IconButton
          icon="open_in_full"
          iconSize={18}
          label={messages.snippet.fullScreen}
          color={colors.secondaryForeground}
          onPress={openFullScreen}
        />
      </View>
      <SnippetCode
        snippet={snippet}
        match={match}
        isWrapped={isWrapped}
        isHighlightForced={isHighlightForced}
        maxHeight={Math.round(height * MAX_WINDOW_HEIGHT_RATIO)}
        focusedLineIndex={matchLineIndex}
        onFocusedLineChange={lineIndex => {
          scrolledLineIndex.current = lineIndex;
        }}
        onForceHighlight={() => setIsHighlightForced(true)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  language: { flexShrink: 1, marginRight: 'auto', paddingHorizontal: CONTENT_PADDING },
});
