import { useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import type { StoredBackup } from '@/services/backupStore';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { formatBackupDetails } from './backupText';
import { useTimestampFormatter } from './useTimestampFormatter';

interface CloudBackupRowProps {
  backup: StoredBackup;
  onRestore: () => void;
  onDelete: () => void;
}

export function CloudBackupRow({ backup, onRestore, onDelete }: CloudBackupRowProps) {
  const localization = useLocalization();
  const { t } = localization;
  const styles = useStyles();
  const formatTimestamp = useTimestampFormatter();
  const [isSwiped, setIsSwiped] = useState(false);
  const dateText = formatTimestamp(backup.modifiedAt);

  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, row) => (
        <Touchable
          aria-hidden={!isSwiped}
          onPress={() => {
            row.close();
            onDelete();
          }}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" size={18} color="onDanger" />
          <Text variant="smallLabel" color="onDanger" isInFixedShape>
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
    >
      <ListRow
        label={dateText}
        description={formatBackupDetails(localization, backup)}
        trailing={
          <Pill
            tone="accent"
            label={t('backup.list.restore')}
            accessibilityHint={dateText}
            accessibilityActions={[{ name: 'delete', label: t('backup.delete.confirm') }]}
            onAccessibilityAction={onDelete}
            onPress={onRestore}
          />
        }
      />
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: SPACING.xs, backgroundColor: colors.surface },
  deleteButton: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.danger,
  },
}));
