import type { ReactElement } from 'react';
import { formatLanguageName } from '../../../i18n/formatLanguageName';
import type { Messages } from '../../../i18n/messages';
import { useMessages } from '../../../i18n/useMessages';
import { colors } from '../../../shared/theme/tokens';
import { ConfirmButtons } from '../../../shared/ui/overlay/ConfirmButtons';
import { getLanguage } from '../../../syntax';
import type { ImportPlan } from '../operations/importPlan';
import { DoneButton } from './DoneButton';
import { CountTiles } from './report/CountTiles';
import { buildNoticeSections, buildSection, type ReportEntry } from './report/reportEntries';
import { ReportSheet } from './report/ReportSheet';

interface ImportPreviewSheetProps {
  plan: ImportPlan;
  onConfirm: () => void;
}

function buildPreviewEntries(plan: ImportPlan, messages: Messages): ReportEntry[] {
  const { preview } = messages.backup;
  const languageEntries = plan.languageCounts.map<ReportEntry>(({ language, snippetCount }) => ({
    type: 'language',
    name: formatLanguageName(language, messages),
    color: getLanguage(language).color,
    snippetCount,
  }));
  const collectionEntries = plan.collections.map<ReportEntry>(collection => ({ type: 'collection', ...collection }));

  return [
    ...buildSection(preview.languages, languageEntries),
    ...buildSection(preview.collections, collectionEntries),
    ...buildNoticeSections(plan.expectedReport, preview.noticeHeadings, messages),
  ];
}

export function ImportPreviewSheet({ plan, onConfirm }: ImportPreviewSheetProps): ReactElement {
  const messages = useMessages();
  const { preview } = messages.backup;
  const { addedCount, skippedCount, failedCount } = plan.expectedReport;

  const tiles = [
    { label: preview.toAdd, count: addedCount, color: colors.positive },
    { label: preview.toSkip, count: skippedCount, color: colors.foreground },
    { label: preview.invalid, count: failedCount, color: colors.destructive },
  ];
  const hasNewSnippets = addedCount > 0;
  // Snippets that are already stored still join the file's collections.
  const canChangeLibrary = hasNewSnippets || plan.collections.length > 0;
  const confirmLabel = hasNewSnippets ? preview.confirm : preview.confirmCollections;
  const confirmButtons = <ConfirmButtons confirmVariant="primary" confirmLabel={confirmLabel} onConfirm={onConfirm} />;

  return (
    <ReportSheet
      title={hasNewSnippets ? preview.title(addedCount) : preview.nothingNewTitle}
      fileNames={plan.fileNames}
      summary={<CountTiles tiles={tiles} />}
      entries={buildPreviewEntries(plan, messages)}
      footer={canChangeLibrary ? confirmButtons : <DoneButton />}
    />
  );
}
