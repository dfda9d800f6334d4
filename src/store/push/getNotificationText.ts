import type { TFunction } from 'i18next';

import type { Notification } from '../../domain/types';
import { joinDetails } from '../../utils/joinDetails';

/** Returns the text that both the inbox and the system notification show. */
export function getNotificationText(notification: Notification, t: TFunction<'notifications'>) {
  const { kind, employeeName, newAlertCount, overdueAlertCount } = notification;
  const body =
    kind === 'alert_summary'
      ? joinDetails(
          newAlertCount > 0 && t('newAlerts', { count: newAlertCount }),
          overdueAlertCount > 0 && t('overdueAlerts', { count: overdueAlertCount }),
        )
      : t(`bodies.${kind}`, { name: employeeName ?? t('unknownEmployee') });
  return { title: t(`titles.${kind}`), body };
}
