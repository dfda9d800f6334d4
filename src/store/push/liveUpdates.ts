import { AppState } from 'react-native';

import type { PushMessage } from '../../services/PushGateway';
import { api } from '../api/api';
import { sendAuthorizedRequest } from '../api/requests';
import { selectActiveScope } from '../selectors/scope';
import type { AppThunk, Session } from '../types';
import { loadNotificationPermission } from './notificationThunks';

/** Refetches what the screens show of `companyId`, or of any company when it is undefined. */
function refetchCompany(session: Session, companyId?: string): AppThunk {
  return (dispatch, getState) => {
    const scope = selectActiveScope(getState());
    // Employees have no scope and no snapshot. RTK Query and the sync engine both coalesce bursts.
    if (scope === null) {
      dispatch(api.util.invalidateTags(['History', 'Company']));
    } else if (companyId === undefined || companyId === scope.companyId) {
      session.syncEngine.synchronize();
      dispatch(api.util.invalidateTags(['Document', 'Invitation']));
    }
  };
}

/** Keeps `session` connected while the app is in the foreground. Returns the stop function. */
export function startLiveUpdates(session: Session): AppThunk<() => void> {
  return (dispatch, _getState, { services: { pushGateway, networkMonitor } }) => {
    let isInBackground = AppState.currentState === 'background';

    function registerToken(): void {
      if (!isInBackground && !session.signal.aborted) {
        pushGateway.register(session.tokens.accessToken);
      }
    }

    function handleMessage(message: PushMessage): void {
      switch (message.type) {
        case 'connected':
          dispatch(refetchCompany(session));
          break;
        case 'company_changed':
          dispatch(refetchCompany(session, message.companyId));
          break;
        case 'notifications_changed':
          // The daily job opens alerts without changing the snapshot.
          dispatch(api.util.invalidateTags(['Notification', 'Alert']));
          session.notifier.displayNewNotifications();
          break;
        case 'memberships_changed':
          session.syncEngine.refresh();
          break;
        case 'registration_required':
          // An ordinary request refreshes an expired token, or ends a revoked session.
          dispatch(sendAuthorizedRequest({ url: '/me' }, session)).then(registerToken);
          break;
      }
    }

    const unsubscribeFromMessages = pushGateway.onMessage(handleMessage);
    const unsubscribeFromNetwork = networkMonitor.onReconnect(registerToken);
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        isInBackground = true;
        pushGateway.unregister();
      } else if (appState === 'active') {
        dispatch(loadNotificationPermission());
        if (isInBackground) {
          isInBackground = false;
          registerToken();
        }
      }
    });
    dispatch(loadNotificationPermission());
    registerToken();

    return () => {
      unsubscribeFromMessages();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      pushGateway.unregister();
    };
  };
}
