import { Notice } from '@/components/Notice';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { requestNotificationPermission } from '@/store/notificationActions';

/** Renders only while the badge is on and the system does not let the app set it. */
export function BadgePermissionNotice() {
  const app = useApp();
  const { t } = useLocalization();
  const isBadgeOn = useAppState((state) => state.data.settings.badgeOn);
  const permission = useAppState((state) => state.notificationPermission);
  if (!isBadgeOn || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  const openSettingsAction = {
    label: t('common.openSettings'),
    onPress: () => void app.services.device.openSystemSettings(),
  };
  const requestAction = {
    label: t('settings.badge.allow'),
    onPress: () => void requestNotificationPermission(app),
  };
  return (
    <Notice
      tone="info"
      icon="notifications-off-outline"
      title={t('settings.badge.permissionTitle')}
      message={t(isDenied ? 'settings.badge.deniedMessage' : 'settings.badge.undeterminedMessage')}
      action={isDenied ? openSettingsAction : requestAction}
    />
  );
}
