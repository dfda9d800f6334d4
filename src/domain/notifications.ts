import { z } from 'zod';

import type { Notification } from './types';

const targetBase = z.object({ companyId: z.string(), notificationId: z.string().optional() });

const targetSchema = z.discriminatedUnion('destination', [
  targetBase.extend({ destination: z.literal('alerts') }),
  targetBase.extend({ destination: z.literal('myPpe'), employeeId: z.string() }),
  targetBase.extend({
    destination: z.literal('ppeFile'),
    unitId: z.string(),
    employeeId: z.string(),
  }),
  targetBase.extend({
    destination: z.literal('delivery'),
    unitId: z.string(),
    employeeId: z.string(),
    deliveryId: z.string(),
  }),
]);

/** What a press opens. Its values are strings, because the system stores it with the notification. */
export type NotificationTarget = z.infer<typeof targetSchema>;

/** Returns null for the data of a notification that another version of the app created. */
export function parseNotificationTarget(data: unknown): NotificationTarget | null {
  return targetSchema.safeParse(data).data ?? null;
}

export function getNotificationTarget(notification: Notification): NotificationTarget {
  const { id: notificationId, kind, companyId, unitId, employeeId, deliveryId } = notification;
  if ((kind === 'delivery_pending' || kind === 'delivery_reminder') && employeeId !== null) {
    return { destination: 'myPpe', companyId, notificationId, employeeId };
  }
  return unitId !== null && employeeId !== null && deliveryId !== null
    ? { destination: 'delivery', companyId, notificationId, unitId, employeeId, deliveryId }
    : { destination: 'alerts', companyId, notificationId };
}
