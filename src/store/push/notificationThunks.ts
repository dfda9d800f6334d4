import { parseNotificationTarget } from '../../domain/notifications';
import { selectAuthStatus } from '../selectors/scope';
import { notificationPressed, permissionLoaded } from '../slices/notifications';
import type { AppThunk } from '../types';

/** Reads the permission, which the user can change in the system's settings at any time. */
export function loadNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(permissionLoaded(await services.pushGateway.permissionState()));
    } catch (error) {
      console.warn(error);
    }
  };
}

/** Shows the system's dialog the first time, and the system's settings afterwards. */
export function changeNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { pushGateway } }) => {
    if (getState().notifications.permission === 'undetermined') {
      dispatch(permissionLoaded(await pushGateway.requestPermission()));
    } else {
      await pushGateway.openSettings();
    }
  };
}

/** A press that launches the app arrives before the session is restored, and stays pending. */
export function handleSystemNotificationPress(data: unknown): AppThunk {
  return (dispatch, getState) => {
    const target = parseNotificationTarget(data);
    if (target !== null && selectAuthStatus(getState()) !== 'signedOut') {
      dispatch(notificationPressed(target));
    }
  };
}

/** Sends the queue and displays new notifications, through the session that the screens also use. */
export function runBackgroundSync(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, context) => {
    await context.sessionRestoration;
    const { session } = context;
    // In parallel, because a long queue can outlast the 30 seconds that the system allows.
    await Promise.all([
      session?.syncEngine.synchronize(),
      session?.notifier.displayNewNotifications(),
    ]);
    await session?.notifier.waitUntilIdle();
  };
}
