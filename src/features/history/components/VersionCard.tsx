import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Snippet, SnippetVersion } from '../../../domain/snippet';
import { formatDateTime } from '../../../i18n/formatTime';
import { useMessages } from '../../../i18n/useMessages';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import { colors, CONTENT_PADDING, spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { CodeList } from '../../../shared/ui/code/CodeList';
import { Text } from '../../../shared/ui/Text';
import { useRestoreVersion } from '../hooks/useRestoreVersion';
import { useVersionDiff } from '../hooks/useVersionDiff';

const MAX_WINDOW_HEIGHT_RATIO = 0.48;

interface VersionCardProps {
  snippet: Snippet;
  version: SnippetVersion;
}

export function VersionCard({ snippet, version }: VersionCardProps): ReactElement {
  const messages = useMessages();
  const { history } = messages;
  const { height } = useWindowLayout();
  const restoreVersion = useRestoreVersion(snippet.id);
  const { lines, addedCount, removedCount, isCoarse } = useVersionDiff(version, snippet);
  const isCurrent = version.code === snippet.code;
  const comparisonNote = isCoarse ? history.comparedCoarsely : history.compared;

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {formatDateTime(version.savedAt, messages)}
          </Text>
          <Text variant="caption" color={colors.secondaryForeground}>
            {isCurrent ? history.sameAsCurrent : comparisonNote}
          </Text>
        </View>
        {!isCurrent && (
          <View
            accessible
            role="group"
            aria-label={history.changeSummary(addedCount, removedCount)}
            style={styles.counts}
          >
            <Text variant="label" color={colors.positive}>
              {history.addedCount(addedCount)}
            </Text>
            <Text variant="label" color={colors.destructive}>
              {history.removedCount(removedCount)}
            </Text>
          </View>
        )}
      </View>
      <CodeList
        lines={lines}
        focusedLineIndex={lines.findIndex(line => line.gutterText !== undefined)}
        maxHeight={Math.round(height * MAX_WINDOW_HEIGHT_RATIO)}
      />
      <Button
        icon="history"
        label={history.restore}
        disabled={isCurrent}
        onPress={() => restoreVersion(version.id)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: CONTENT_PADDING,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  counts: { flexDirection: 'row', gap: spacing.xs },
  button: { margin: spacing.sm },
});
