import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../i18n/formatNumber';
import { colors, spacing } from '../../../../shared/theme/tokens';
import { ColorDot } from '../../../../shared/ui/ColorDot';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Row } from '../../../../shared/ui/Row';
import { SectionHeading } from '../../../../shared/ui/SectionHeading';
import type { NoticeStatus, ReportEntry } from './reportEntries';

const ICON_SIZE = 20;
const NOTICE_ICONS: Record<NoticeStatus, { name: IconName; color: string }> = {
  failed: { name: 'error', color: colors.destructive },
  skipped: { name: 'redo', color: colors.secondaryForeground },
  adjusted: { name: 'edit', color: colors.favorite },
};

export function ReportRow({ entry }: { entry: ReportEntry }): ReactElement {
  switch (entry.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionHeading title={entry.title} />
        </View>
      );
    case 'notice': {
      const icon = <Icon {...NOTICE_ICONS[entry.status]} size={ICON_SIZE} />;
      return <Row leading={icon} label={entry.title} description={entry.reason} style={styles.row} />;
    }
    case 'language': {
      const dot = (
        <View style={styles.dot}>
          <ColorDot color={entry.color} size={10} />
        </View>
      );
      return <Row leading={dot} label={entry.name} value={formatNumber(entry.snippetCount)} style={styles.row} />;
    }
    case 'collection':
      return <Row icon="folder" label={entry.name} value={formatNumber(entry.snippetCount)} style={styles.row} />;
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  row: { minHeight: 0, paddingHorizontal: spacing.md, paddingTop: 0, paddingBottom: spacing.sm },
  dot: { width: ICON_SIZE, alignItems: 'center' },
});
