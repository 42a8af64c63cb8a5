import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { useAccent } from '../../../shared/theme/accent';
import { colors, corners, spacing } from '../../../shared/theme/tokens';
import { Dialog } from '../../../shared/ui/overlay/Dialog';
import { Text } from '../../../shared/ui/Text';

interface ProgressDialogProps {
  title: string;
  /** From 0 to 1, or undefined when the operation cannot measure its progress. */
  fraction?: number;
}

export function ProgressDialog({ title, fraction }: ProgressDialogProps): ReactElement {
  const { backup } = useMessages();
  const accent = useAccent();

  return (
    <Dialog title={title} isDismissible={false}>
      <View style={styles.row}>
        {/* The native spinner keeps turning while JavaScript parses a large file. */}
        <ActivityIndicator aria-hidden color={accent.color} />
        <Text color={colors.secondaryForeground} style={styles.message}>
          {backup.progress.message}
        </Text>
      </View>
      {fraction !== undefined && <ProgressBar label={title} percentage={Math.floor(fraction * 100)} />}
    </Dialog>
  );
}

function ProgressBar({ label, percentage }: { label: string; percentage: number }): ReactElement {
  const accent = useAccent();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: accent.color }]} />
      </View>
      <Text variant="label" color={colors.secondaryForeground} style={styles.percentage}>
        {percentage}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
  track: { ...corners.full, flex: 1, backgroundColor: colors.outline, overflow: 'hidden' },
  fill: { ...corners.full, height: 6 },
  percentage: { minWidth: 36, fontVariant: ['tabular-nums'], textAlign: 'right' },
});
