import { AppState, type AppStateStatus } from 'react-native';

import {
  createAppStore,
  languageSelected,
  privacyModeEntered,
  privacyModeExited,
  runBackgroundSync,
  signOut,
} from '..';
import { buildLine, buildPpeFile, NOW } from '../../domain/__tests__/builders';
import { addCalendarDays } from '../../domain/dates';
import type { Notification } from '../../domain/types';
import type { PushMessage } from '../../services/PushGateway';
import { advanceTime, StoreHarness } from './StoreHarness';

let harness: StoreHarness;
let inbox: Notification[];

const getGateway = () => harness.services.pushGateway;
const getDisplayedIds = () => getGateway().displayedNotifications.map(({ id }) => id);
const countRequests = (resource: string) => harness.server.getRequests(resource).length;

async function emitMessages(...messages: PushMessage[]) {
  getGateway().emitMessages(...messages);
  await advanceTime();
}

const emitInboxChange = () => emitMessages({ type: 'notifications_changed' });

async function changeAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState));
  await advanceTime();
}

function addNotification(id: string, overrides: Partial<Notification> = {}) {
  inbox.unshift({
    id,
    kind: 'delivery_confirmed',
    companyId: 'acme',
    companyName: 'Acme',
    employeeId: 'joao',
    employeeName: 'João',
    unitId: 'plant',
    deliveryId: 'delivery',
    newAlertCount: 0,
    overdueAlertCount: 0,
    createdAt: NOW,
    readAt: null,
    ...overrides,
  });
}

async function setDueDates(dueDates: string[]) {
  const linesInUse = dueDates.map((dueReplaceDate, index) =>
    buildLine({ id: `line-${index}`, dueReplaceDate }),
  );
  harness.server.putFile(buildPpeFile({}, { linesInUse }));
  await emitMessages({ type: 'company_changed', companyId: 'acme' });
}

beforeEach(async () => {
  jest.clearAllMocks();
  inbox = [];
  harness = await StoreHarness.start();
  harness.server.interceptors.set('notifications', respond => {
    const response = respond();
    return response.ok
      ? Response.json({ items: inbox, nextCursor: null, unreadCount: 0 })
      : response;
  });
});
afterEach(() => harness.dispose());

describe('live updates', () => {
  it.each<[string, PushMessage, number]>([
    ['changes of the active company', { type: 'company_changed', companyId: 'acme' }, 1],
    ['changes of another company', { type: 'company_changed', companyId: 'other' }, 0],
    ['connections', { type: 'connected' }, 1],
  ])('coalesces the pulls for a burst of %s', async (_name, message, expectedPullCount) => {
    const pullCount = countRequests('snapshot');
    await emitMessages(message, message, message);
    expect(countRequests('snapshot') - pullCount).toBe(expectedPullCount);
  });

  it('reloads the user when the memberships change', async () => {
    const requestCount = countRequests('me');
    await emitMessages({ type: 'memberships_changed' });
    expect(countRequests('me')).toBe(requestCount + 1);
  });

  it('refreshes an expired token before it reconnects', async () => {
    harness.server.expireAccessTokens();
    await emitMessages({ type: 'registration_required' });
    expect(getGateway().registeredToken).toBe('tina 2');
  });

  it('is connected only in the foreground', async () => {
    await changeAppState('background');
    expect(getGateway().registeredToken).toBeNull();
    await changeAppState('active');
    expect(getGateway().registeredToken).toBe('tina 1');
  });
});

describe('system notifications', () => {
  it('are deferred while an employee holds the phone', async () => {
    harness.store.dispatch(privacyModeEntered());
    addNotification('deferred');
    await emitInboxChange();
    expect(getDisplayedIds()).toEqual([]);

    harness.store.dispatch(privacyModeExited());
    await advanceTime();

    expect(getDisplayedIds()).toEqual(['deferred']);
  });

  beforeEach(async () => {
    addNotification('before-sign-in');
    await emitInboxChange();
  });

  it('displays only the unread notifications that follow the sign-in', async () => {
    addNotification('read', { readAt: NOW });
    addNotification('new');
    await emitInboxChange();
    expect(getGateway().displayedNotifications).toMatchObject([
      { id: 'new', title: 'Delivery confirmed', body: 'João confirmed receipt.' },
    ]);
  });

  it('displays each notification once across messages, background runs and restarts', async () => {
    addNotification('first');
    await Promise.all([emitInboxChange(), harness.store.dispatch(runBackgroundSync())]);
    addNotification('second');
    await harness.restart();
    await emitInboxChange();
    expect(getDisplayedIds()).toEqual(['first', 'second']);
  });

  it('retries a failed display', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(getGateway(), 'displayNotification').mockRejectedValueOnce(new Error('Failed'));
    addNotification('first');
    await emitInboxChange();
    await emitInboxChange();
    expect(getDisplayedIds()).toEqual(['first']);
  });

  it('sends the queue and displays with one token refresh in a background launch', async () => {
    harness.server.isReachable = false;
    await harness.enqueueReturn({ id: 'queued' });
    await harness.dispose();
    harness.server.isReachable = true;
    harness.server.expireAccessTokens();
    addNotification('first');

    harness.store = createAppStore(harness.services);
    await Promise.all([harness.store.dispatch(runBackgroundSync()), advanceTime()]);
    expect(harness.server.recordIds).toEqual(['queued']);
    expect(getDisplayedIds()).toEqual(['first']);
    expect(countRequests('refresh')).toBe(1);
  });

  it('leaves nothing after a sign-out', async () => {
    addNotification('first');
    await emitInboxChange();
    await setDueDates(['2099-03-01']);
    await harness.store.dispatch(signOut());
    expect(getGateway()).toMatchObject({
      registeredToken: null,
      displayedNotifications: [],
      scheduledNotifications: [],
    });
    expect(harness.getStoredKeys('handledNotificationIds')).toEqual([]);
  });
});

describe('reminders', () => {
  it("schedules one per future due date, at 08:00 in the company's time zone", async () => {
    await setDueDates(['2099-03-05', '2099-03-01', '2099-03-01', '2001-01-01']);
    expect(getGateway().scheduledNotifications).toMatchObject([
      { timestamp: Date.parse('2099-03-01T11:00Z'), body: '2 items are due for replacement.' },
      { timestamp: Date.parse('2099-03-05T11:00Z'), body: '1 item is due for replacement.' },
    ]);
  });

  it("keeps today's after a restart past 08:00, until nothing is due today", async () => {
    await setDueDates(['2099-03-01']);
    jest.setSystemTime(Date.parse('2099-03-01T11:30Z'));
    await harness.restart();
    expect(getGateway().scheduledNotifications).toMatchObject([{ id: 'reminder-2099-03-01' }]);
    await setDueDates([]);
    expect(getGateway().scheduledNotifications).toEqual([]);
  });

  it('schedules at most 20', async () => {
    await setDueDates(Array.from({ length: 60 }, (_, day) => addCalendarDays('2099-03-01', day)));
    expect(getGateway().scheduledNotifications).toHaveLength(20);
  });

  it('does not reschedule after a change that leaves them equal', async () => {
    await setDueDates(['2099-03-01']);
    const schedule = jest.spyOn(getGateway(), 'scheduleNotifications');
    await setDueDates(['2099-03-01']);
    expect(schedule).not.toHaveBeenCalled();
  });

  it('follows the language', async () => {
    await setDueDates(['2099-03-01']);
    harness.store.dispatch(languageSelected('pt-BR'));
    await advanceTime();
    expect(getGateway().scheduledNotifications).toMatchObject([{ title: 'Troca de EPI hoje' }]);
  });

  it('schedules them when the user returns from the settings with the permission', async () => {
    getGateway().permission = 'denied';
    await harness.restart();
    await setDueDates(['2099-03-01']);
    expect(getGateway().scheduledNotifications).toEqual([]);
    getGateway().permission = 'granted';
    await changeAppState('active');
    expect(getGateway().scheduledNotifications).toHaveLength(1);
  });
});
