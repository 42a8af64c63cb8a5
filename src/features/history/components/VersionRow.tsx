import { type ReactElement, useDeferredValue, useMemo } from 'react';
import type { Snippet, SnippetVersion } from '../../../domain/snippet';
import { formatDateTime } from '../../../i18n/formatTime';
import type { Messages } from '../../../i18n/messages';
import { useMessages } from '../../../i18n/useMessages';
import { Row } from '../../../shared/ui/Row';
import { compareLines, type DiffLimits } from '../lineDiff';

/** Every row runs a comparison, so each gets a small share of the time. */
const DIFF_LIMITS: DiffLimits = { maxEditLength: 200, timeout: 30 };

interface VersionRowProps {
  snippet: Snippet;
  version: SnippetVersion;
  onPress: () => void;
}

function summarizeVersion(version: SnippetVersion, snippet: Snippet, { history }: Messages): string {
  if (version.savedAt === snippet.createdAt) {
    return history.firstVersion;
  }
  if (version.code === snippet.code) {
    return history.noChanges;
  }
  const diff = compareLines(version.code, snippet.code, DIFF_LIMITS);
  return diff
    ? `${history.addedCount(diff.addedCount)} ${history.removedCount(diff.removedCount)}`
    : history.manyChanges;
}

export function VersionRow({ snippet, version, onPress }: VersionRowProps): ReactElement {
  const messages = useMessages();
  // The comparisons run after the first paint, in a render that a touch can interrupt.
  const isDeferredRender = useDeferredValue(true, false);
  const summary = useMemo(
    () => (isDeferredRender ? summarizeVersion(version, snippet, messages) : undefined),
    [isDeferredRender, messages, snippet, version],
  );

  return <Row label={formatDateTime(version.savedAt, messages)} value={summary} onPress={onPress} />;
}
