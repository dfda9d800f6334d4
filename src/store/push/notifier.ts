import i18next from 'i18next';

import { getNotificationTarget } from '../../domain/notifications';
import type { Reminder } from '../../domain/reminders';
import type { Language } from '../../i18n';
import { api } from '../api/api';
import { selectReminders } from '../selectors/reminders';
import { selectLanguage } from '../selectors/scope';
import { selectIsPrivacyModeActive } from '../slices/privacyMode';
import { createNotificationStorage } from '../storage/notificationStorage';
import type { SyncContext } from '../sync/syncContext';
import { getNotificationText } from './getNotificationText';

const FETCH_LIMIT = 50;
/** Exceeds FETCH_LIMIT, because deleting notifications moves older ones into the first page. */
const MAX_HANDLED_ID_COUNT = 200;

/** Shows the notifications and reminders of one session. Its tasks run in order and never reject. */
export interface Notifier {
  /** Fetches the newest notifications and displays the unread ones that it has not handled before. */
  displayNewNotifications(): Promise<void>;
  /** Displays what privacy mode deferred, once it has ended. Cheap to call on every state change. */
  displayDeferredNotifications(): void;
  /** Reschedules the reminders if they changed. Cheap enough to call on every state change. */
  updateReminders(): void;
  /** Resolves when the current tasks have ended. */
  waitUntilIdle(): Promise<void>;
}

type NotifierContext = Pick<SyncContext, 'dispatch' | 'getState' | 'services' | 'signal'>;

export function createNotifier({
  dispatch,
  getState,
  services,
  signal,
}: NotifierContext): Notifier {
  const { pushGateway, deviceInfo, keyValueStore } = services;
  const storage = createNotificationStorage(keyValueStore);
  let lastTask = Promise.resolve();
  let handledIds: string[] | null = null;
  let hasDeferredNotifications = false;
  let lastReminders: Reminder[] | null = null;
  let lastLanguage: Language | null = null;
  let scheduledJson: string | undefined;

  const deviceLanguageTag = deviceInfo.getLanguageTag();
  const getLanguage = () => selectLanguage(getState(), deviceLanguageTag);

  function appendTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(() => (signal.aborted ? undefined : task())).catch(console.warn);
    return lastTask;
  }

  async function displayNewNotifications(): Promise<void> {
    const { data } = await dispatch(
      api.endpoints.fetchNewestNotifications.initiate(FETCH_LIMIT, { track: false }),
    );
    if (data === undefined || signal.aborted) {
      return;
    }
    // The first fetch after a sign-in displays nothing: what it finds is history.
    const storedIds = handledIds ?? (await storage.loadHandledIds());
    handledIds = storedIds ?? data.items.map(({ id }) => id);
    const t = i18next.getFixedT(getLanguage(), 'notifications');
    for (const notification of [...data.items].reverse()) {
      if (handledIds.includes(notification.id)) {
        continue;
      }
      if (notification.readAt === null) {
        // The text can name another employee than the one who holds the phone.
        if (selectIsPrivacyModeActive(getState())) {
          hasDeferredNotifications = true;
          return;
        }
        await pushGateway.displayNotification({
          ...getNotificationText(notification, t),
          id: notification.id,
          channelName: t('channelName'),
          data: getNotificationTarget(notification),
        });
      }
      handledIds = [notification.id, ...handledIds].slice(0, MAX_HANDLED_ID_COUNT);
      await storage.saveHandledIds(handledIds).catch(console.warn);
    }
    if (storedIds === null) {
      await storage.saveHandledIds(handledIds);
    }
  }

  async function scheduleReminders(reminders: Reminder[], language: Language): Promise<void> {
    const t = i18next.getFixedT(language, 'notifications');
    const expectedNotifications = reminders.map(({ date, timestamp, lineCount, target }) => ({
      id: `reminder-${date}`,
      timestamp,
      title: t('reminder.title'),
      body: t('reminder.body', { count: lineCount }),
      channelName: t('channelName'),
      data: target,
    }));
    const now = Date.now();
    const notifications = expectedNotifications.filter(({ timestamp }) => timestamp > now);
    // Android can fire an inexact alarm an hour late, so today's may be pending after its timestamp.
    const retainedIds = expectedNotifications
      .filter(({ timestamp }) => timestamp <= now)
      .map(({ id }) => id);
    const json = JSON.stringify([notifications, retainedIds]);
    if (json !== scheduledJson) {
      scheduledJson = undefined;
      await pushGateway.scheduleNotifications(notifications, retainedIds);
      scheduledJson = json;
    }
  }

  return {
    displayNewNotifications: () => appendTask(displayNewNotifications),
    displayDeferredNotifications() {
      if (hasDeferredNotifications && !selectIsPrivacyModeActive(getState())) {
        hasDeferredNotifications = false;
        appendTask(displayNewNotifications);
      }
    },
    updateReminders() {
      const reminders = selectReminders(getState());
      const language = getLanguage();
      if (reminders !== null && (reminders !== lastReminders || language !== lastLanguage)) {
        lastReminders = reminders;
        lastLanguage = language;
        appendTask(() => scheduleReminders(reminders, language));
      }
    },
    waitUntilIdle: () => lastTask,
  };
}
