import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../../i18n/useMessages';
import { spacing } from '../../../../shared/theme/tokens';
import { Sheet } from '../../../../shared/ui/overlay/Sheet';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import type { ReportEntry } from './reportEntries';
import { ReportRow } from './ReportRow';

/** A virtualized list has a fixed height, which fewer entries would not fill. */
const MIN_VIRTUALIZED_ENTRY_COUNT = 16;

interface ReportSheetProps {
  title: string;
  fileNames: string[];
  /** Shown above the entries, and scrolled with them. */
  summary: ReactNode;
  entries: ReportEntry[];
  footer: ReactNode;
}

export function ReportSheet({ title, fileNames, summary, entries, footer }: ReportSheetProps): ReactElement {
  const { backup } = useMessages();
  const subtitle = fileNames.length === 1 ? fileNames[0] : backup.report.fileCount(fileNames.length);
  const header = <View style={[styles.summary, entries.length > 0 && styles.summaryAboveEntries]}>{summary}</View>;

  if (entries.length < MIN_VIRTUALIZED_ENTRY_COUNT) {
    return (
      <Sheet title={title} subtitle={subtitle} layout="rows" footer={footer}>
        {header}
        {entries.map((entry, index) => (
          <ReportRow key={index} entry={entry} />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} subtitle={subtitle} layout="list" footer={footer}>
      <VirtualList
        data={entries}
        ListHeaderComponent={header}
        getItemType={entry => entry.type}
        renderItem={({ item }) => <ReportRow entry={item} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.md },
  summaryAboveEntries: { paddingBottom: spacing.sm },
});
