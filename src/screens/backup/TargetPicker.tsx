import { SegmentedControl } from '@/components/SegmentedControl';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { BackupTarget } from '@/lib/settings/settings';
import { listBackupTargets } from '@/store/backup/backupTargets';

interface TargetPickerProps {
  target: BackupTarget;
  onChange: (target: BackupTarget) => void;
  disabled?: boolean;
}

/** Renders nothing on a device that offers one target. */
export function TargetPicker({ target, onChange, disabled }: TargetPickerProps) {
  const { t } = useLocalization();
  const targets = listBackupTargets(useApp().services);
  if (targets.length < 2) return null;
  return (
    <SegmentedControl
      label={t('backup.targetLabel')}
      options={targets.map((value) => ({ value, label: t(`backup.targets.${value}`) }))}
      value={target}
      onChange={onChange}
      disabled={disabled}
    />
  );
}
