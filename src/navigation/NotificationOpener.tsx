import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import type { NotificationTarget } from '../domain/notifications';
import {
  employeeScopeSelected,
  pendingTargetCleared,
  scopeSelected,
  selectIsPrivacyModeActive,
  selectIsTargetInScope,
  selectPendingTarget,
  useAppDispatch,
  useAppSelector,
} from '../store';
import { useMarkNotificationsReadMutation } from '../store/api';

function getScopeAction(target: NotificationTarget) {
  const { companyId } = target;
  return target.destination === 'myPpe'
    ? employeeScopeSelected({ companyId, employeeId: target.employeeId })
    : scopeSelected({
        companyId,
        unitId: target.destination === 'alerts' ? null : target.unitId,
      });
}

function getRouteAction(target: NotificationTarget) {
  switch (target.destination) {
    case 'alerts':
      return StackActions.popTo('Tabs', { screen: 'Alerts' });
    case 'delivery':
      return StackActions.push('DeliveryDetail', {
        employeeId: target.employeeId,
        deliveryId: target.deliveryId,
      });
    case 'ppeFile':
      return StackActions.push('PpeFile', { employeeId: target.employeeId });
    case 'myPpe':
      return StackActions.popTo('EmployeeTabs', { screen: 'MyPpe' });
  }
}

/** Opens the record of a pressed notification. Render it after the navigator, in its container. */
export function NotificationOpener() {
  const navigation = useContext(NavigationContainerRefContext);
  const dispatch = useAppDispatch();
  const target = useAppSelector(state =>
    selectIsPrivacyModeActive(state) ? null : selectPendingTarget(state),
  );
  const isScopeActive = useAppSelector(
    state => target !== null && selectIsTargetInScope(state, target),
  );
  const [markRead] = useMarkNotificationsReadMutation();

  useEffect(() => {
    if (target === null || navigation === undefined) {
      return;
    }
    if (isScopeActive) {
      dispatch(pendingTargetCleared());
      navigation.dispatch(getRouteAction(target));
      if (target.notificationId !== undefined) {
        markRead({ notificationReadInput: { notificationIds: [target.notificationId] } });
      }
      return;
    }
    // A change of scope closes every screen without asking. A pop lets a form with unsaved input ask.
    const hasOpenScreens = () => (navigation.getRootState()?.index ?? 0) > 0;
    if (hasOpenScreens()) {
      navigation.dispatch(StackActions.popToTop());
    }
    dispatch(hasOpenScreens() ? pendingTargetCleared() : getScopeAction(target));
  }, [dispatch, isScopeActive, markRead, navigation, target]);

  return null;
}
