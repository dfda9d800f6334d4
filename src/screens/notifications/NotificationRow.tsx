import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecentTimeFormatter } from '../../components/sync/useRecentTimeFormatter';
import { IconTile, ListRow, Text, type IconName } from '../../components/ui';
import { getNotificationTarget } from '../../domain/notifications';
import type { Notification, NotificationKind } from '../../domain/types';
import { getNotificationText, notificationPressed, useAppDispatch } from '../../store';
import { createThemedStyles, radius, spacing, type Tone } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';

const TILES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  delivery_pending: { icon: 'package-variant-closed-check', tone: 'primary' },
  delivery_reminder: { icon: 'bell-ring-outline', tone: 'warning' },
  delivery_confirmed: { icon: 'check-circle-outline', tone: 'success' },
  delivery_disputed: { icon: 'message-alert-outline', tone: 'danger' },
  alert_summary: { icon: 'clock-alert-outline', tone: 'warning' },
};

export function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const formatRecentTime = useRecentTimeFormatter();
  const dispatch = useAppDispatch();
  const { title, body } = getNotificationText(notification, t);
  const { icon, tone } = TILES[notification.kind];
  const isUnread = notification.readAt === null;
  const details = joinDetails(formatRecentTime(notification.createdAt), notification.companyName);

  return (
    <ListRow
      testID="notification-row"
      leading={<IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />}
      title={title}
      titleColor={isUnread ? 'text' : 'textSecondary'}
      subtitle={body}
      trailing={isUnread && <View style={styles.unreadDot} />}
      accessibilityLabel={joinDetails(isUnread && t('unread'), title, body, details)}
      onPress={() => dispatch(notificationPressed(getNotificationTarget(notification)))}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.details}>
        {details}
      </Text>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: { marginTop: -spacing.xs },
  unreadDot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
