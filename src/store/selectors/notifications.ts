import type { NotificationTarget } from '../../domain/notifications';
import type { RootState } from '../types';
import { selectActiveScope, selectEmployeeScope } from './scope';

export const selectNotificationPermission = (state: RootState) => state.notifications.permission;
export const selectPendingTarget = (state: RootState) => state.notifications.pendingTarget;

/** The permission state whose banner is due, if any. */
export function selectPermissionBanner(state: RootState) {
  const permission = selectNotificationPermission(state);
  return permission === null ||
    permission === 'granted' ||
    state.preferences.retiredPermissionBanners.includes(permission)
    ? null
    : permission;
}

/** Whether the active company, unit and role can show `target`. */
export function selectIsTargetInScope(state: RootState, target: NotificationTarget): boolean {
  if (target.destination === 'myPpe') {
    return selectEmployeeScope(state)?.employeeId === target.employeeId;
  }
  const scope = selectActiveScope(state);
  return (
    scope?.companyId === target.companyId &&
    (target.destination === 'alerts' || scope.unitId === null || scope.unitId === target.unitId)
  );
}
