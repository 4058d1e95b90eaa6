import { StyleSheet, View } from 'react-native';

import { GroupedList, ROW_INSET } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import type { DataSummary } from '@/lib/backup/dataSummary';
import { SPACING } from '@/theme/metrics';

import { useTimestampFormatter } from './useTimestampFormatter';

const COUNT_NAMES = ['taskCount', 'seriesCount', 'categoryCount', 'ddayCount'] as const;

interface SummaryTableProps {
  dateLabel: string;
  summary: DataSummary;
  /** The data that `summary` would replace. */
  currentSummary: DataSummary | null;
}

export function SummaryTable({ dateLabel, summary, currentSummary }: SummaryTableProps) {
  const { t, formatNumber } = useLocalization();
  const formatTimestamp = useTimestampFormatter();
  return (
    <GroupedList>
      <ListRow label={dateLabel} value={formatTimestamp(summary.createdAt)} valueColor="text" />
      <View style={styles.table}>
        {currentSummary && (
          <View aria-hidden style={styles.header}>
            <Text variant="section" color="secondaryText" style={styles.count}>
              {t('backup.counts.now')}
            </Text>
            <Text variant="section" color="secondaryText" style={styles.count}>
              {t('backup.counts.after')}
            </Text>
          </View>
        )}
        {COUNT_NAMES.map((countName) => {
          const name = t(`backup.counts.${countName}`);
          const now = currentSummary && formatNumber(currentSummary[countName]);
          const after = formatNumber(summary[countName]);
          const label = now ? t('backup.counts.changeLabel', { name, now, after }) : undefined;
          return (
            <View key={countName} accessible aria-label={label} style={styles.row}>
              <Text style={styles.name}>{name}</Text>
              {now !== null && (
                <Text color="secondaryText" style={styles.count}>
                  {now}
                </Text>
              )}
              <Text variant="bodyStrong" style={styles.count}>
                {after}
              </Text>
            </View>
          );
        })}
      </View>
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm, padding: SPACING.md, paddingLeft: ROW_INSET },
  header: { flexDirection: 'row', justifyContent: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  count: {
    minWidth: '24%',
    paddingLeft: SPACING.sm,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});
