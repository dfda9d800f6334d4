import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form';
import { PermissionBanner } from '../../components/notifications/PermissionBanner';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { getCalendarDate } from '../../domain/dates';
import type { Notification } from '../../domain/types';
import { useNotifications } from '../../hooks/useNotifications';
import { selectIsOffline, selectTimeZone, selectToday, useAppSelector } from '../../store';
import { useMarkNotificationsReadMutation } from '../../store/api';
import { NotificationRow } from './NotificationRow';

const getNotificationId = (notification: Notification) => notification.id;

export function NotificationsScreen() {
  const { t } = useTranslation(['notifications', 'common']);
  const navigation = useNavigation();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const isOffline = useAppSelector(selectIsOffline);
  const { items, unreadCount, isLoading, isLoadingMore, error, loadMore, retry } =
    useNotifications();
  const [markRead] = useMarkNotificationsReadMutation();

  const isFromToday = ({ createdAt }: Notification) =>
    getCalendarDate(createdAt, timeZone) >= today;
  const markAllRead = () => markRead({ notificationReadInput: {} }).unwrap().catch(showErrorToast);

  function renderEmptyState() {
    if (isLoading) {
      return <ListSkeleton />;
    }
    if (error) {
      return (
        <ErrorState title={t('loadFailed')} message={t('loadFailedMessage')} onRetry={retry} />
      );
    }
    return (
      <EmptyState
        icon="bell-outline"
        satelliteIcons={['package-variant-closed-check', 'clock-alert-outline']}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  const errorBanner = items.length > 0 && Boolean(error) && !isOffline && (
    <Banner
      tone="danger"
      message={t('incomplete')}
      action={{ label: t('common:actions.retry'), onPress: retry }}
    />
  );

  return (
    <Screen
      testID="notifications"
      scrollable={false}
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      banner={
        <>
          {errorBanner || <SyncBanner />}
          <PermissionBanner />
        </>
      }
      footer={
        unreadCount > 0 && (
          <Button
            variant="secondary"
            icon="check-all"
            label={t('markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    >
      <CardList
        sections={[
          { key: 'today', title: t('today'), items: items.filter(isFromToday) },
          { key: 'earlier', title: t('earlier'), items: items.filter(item => !isFromToday(item)) },
        ]}
        getItemKey={getNotificationId}
        renderItem={notification => <NotificationRow notification={notification} />}
        empty={renderEmptyState()}
        footer={isLoadingMore && <ListSkeleton rowCount={2} />}
        onRefresh={retry}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
