import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../components/notifications/useNotificationPermission';
import { Badge, CardGroup, IconTile, ListRow } from '../../components/ui';

export function NotificationPermissionCard() {
  const { t } = useTranslation('notifications');
  const { permission, changePermission } = useNotificationPermission();
  if (permission === null) {
    return null;
  }
  const isGranted = permission === 'granted';
  return (
    <CardGroup>
      <ListRow
        testID="notification-permission"
        leading={<IconTile icon={isGranted ? 'bell-outline' : 'bell-off-outline'} />}
        title={t('title')}
        subtitle={t(`permissionHints.${permission}`)}
        badge={
          <Badge tone={isGranted ? 'success' : 'warning'} label={t(`permission.${permission}`)} />
        }
        showChevron
        onPress={changePermission}
      />
    </CardGroup>
  );
}
