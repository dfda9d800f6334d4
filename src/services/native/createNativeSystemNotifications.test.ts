import { Linking, Platform } from 'react-native';
import notifee, { AlarmType, AuthorizationStatus, EventType } from 'react-native-notify-kit';

import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { createNativeSystemNotifications } from './createNativeSystemNotifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const isAndroid = Platform.OS === 'android';
const NOTIFICATION = {
  id: 'first',
  title: 'Delivery confirmed',
  body: 'Ana confirmed receipt.',
  channelName: 'Alerts',
  data: { companyId: 'acme' },
};

const createAdapter = () => createNativeSystemNotifications(new FakeKeyValueStore());

function setStatus(authorizationStatus: AuthorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  setStatus(isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED);
});

describe('permission', () => {
  it('is undetermined before the first request', async () => {
    expect(await createAdapter().permissionState()).toBe('undetermined');
  });

  it.each([
    ['granted', AuthorizationStatus.AUTHORIZED],
    ['denied', AuthorizationStatus.DENIED],
  ])('is %s after the user answers', async (expectedState, status) => {
    const adapter = createAdapter();
    setStatus(status);
    expect(await adapter.requestPermission()).toBe(expectedState);
    expect(await adapter.permissionState()).toBe(expectedState);
  });

  it('is not granted after a cancelled dialog', async () => {
    expect(await createAdapter().requestPermission()).toBe(isAndroid ? 'denied' : 'undetermined');
  });

  it('stays undetermined after a failed request', async () => {
    const adapter = createAdapter();
    notifee.requestPermission.mockRejectedValue(new Error('No activity'));
    await expect(adapter.requestPermission()).rejects.toThrow('No activity');
    expect(await adapter.permissionState()).toBe('undetermined');
  });

  it("opens the platform's settings", async () => {
    await createAdapter().openSettings();
    expect(isAndroid ? notifee.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();
  });
});

describe('display', () => {
  it('uses the channel that it creates', async () => {
    await createAdapter().displayNotification(NOTIFICATION);
    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({ id: 'default', name: 'Alerts' });
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'first',
      data: { companyId: 'acme' },
      android: { channelId: 'default', smallIcon: 'ic_notification' },
    });
  });

  it('keeps markup in a name as text', async () => {
    await createAdapter().displayNotification({ ...NOTIFICATION, body: '<b>A & B' });
    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      isAndroid ? '&lt;b>A &amp; B' : '<b>A & B',
    );
  });

  it('rejects when the system fails', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('Failed'));
    await expect(createAdapter().displayNotification(NOTIFICATION)).rejects.toThrow('Failed');
  });

  it('cancels only the triggers that are neither scheduled again nor retained', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['today', 'first', 'obsolete']);
    await createAdapter().scheduleNotifications([{ ...NOTIFICATION, timestamp: 1000 }], ['today']);
    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['obsolete']]);
    expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
  });

  it('schedules notifications with inexact alarms', async () => {
    await createAdapter().scheduleNotifications([{ ...NOTIFICATION, timestamp: 1000 }], []);
    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: 1000,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });
});

describe('press', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'is reported from %s, unlike a dismissal',
    async subscription => {
      const handler = jest.fn();
      createAdapter().onNotificationPress(handler);
      const [emitEvent] = notifee[subscription].mock.lastCall;
      await emitEvent({ type: EventType.DISMISSED, detail: { notification: NOTIFICATION } });
      await emitEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });
      expect(handler.mock.calls).toEqual([[{ companyId: 'acme' }]]);
    },
  );

  it('is reported once when it arrives as an event and as the initial notification', async () => {
    const handler = jest.fn();
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    createAdapter().onNotificationPress(handler);
    const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await emitEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });
    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('is read from the initial notification on Android only', async () => {
    const handler = jest.fn();
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    createAdapter().onNotificationPress(handler);
    await Promise.resolve();
    expect(handler.mock.calls).toEqual(isAndroid ? [[{ companyId: 'acme' }]] : []);
  });
});
