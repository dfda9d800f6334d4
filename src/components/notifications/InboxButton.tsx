import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNotifications } from '../../hooks/useNotifications';
import { IconButton } from '../ui';

export function InboxButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { unreadCount } = useNotifications();
  return (
    <IconButton
      testID="inbox-button"
      icon="bell-outline"
      label={unreadCount > 0 ? t('openWithUnread', { count: unreadCount }) : t('title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
