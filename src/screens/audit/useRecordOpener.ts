import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form';
import { showToast } from '../../components/ui';
import type { NotificationTarget } from '../../domain/notifications';
import type { AuditTarget } from '../../domain/types';
import {
  notificationPressed,
  selectActiveCompany,
  selectIsTargetInScope,
  selectPpeFile,
  useAppStore,
} from '../../store';
import { auditApi } from '../../store/api/auditApi';

/** Returns a function that gives the press handler of a target, or undefined if it has no screen. */
export function useRecordOpener(companyId: string) {
  const { t } = useTranslation('audit');
  const navigation = useNavigation();
  const store = useAppStore();
  const [fetchEmployee] = auditApi.useLazyGetEmployeeQuery();

  /** NotificationOpener switches the active unit to the employee's before it opens the record. */
  async function openInOtherUnit(employeeId: string, deliveryId: string | null) {
    const { unitId } = (await fetchEmployee({ companyId, employeeId }).unwrap()).employee;
    const ids = { companyId, unitId, employeeId };
    const target: NotificationTarget = deliveryId
      ? { ...ids, destination: 'delivery', deliveryId }
      : { ...ids, destination: 'ppeFile' };
    const state = store.getState();
    // The screen lost the focus during the request, as after a second press.
    if (!navigation.isFocused()) {
      return;
    }
    if (!selectIsTargetInScope(state, target)) {
      const name = selectActiveCompany(state)?.units.find(({ id }) => id === unitId)?.name;
      showToast({ tone: 'info', message: t('unitSwitched', { name }) });
    }
    store.dispatch(notificationPressed(target));
  }

  function openEmployeeRecord(employeeId: string, deliveryId: string | null) {
    if (selectPpeFile(store.getState(), employeeId) === undefined) {
      openInOtherUnit(employeeId, deliveryId).catch(showErrorToast);
    } else if (deliveryId) {
      navigation.navigate('DeliveryDetail', { employeeId, deliveryId });
    } else {
      navigation.navigate('PpeFile', { employeeId });
    }
  }

  return ({
    employeeId,
    deliveryId = null,
    ppeItemId,
    kitId,
    documentId,
  }: Partial<AuditTarget>) => {
    if (documentId) {
      return () => navigation.navigate('DocumentDetail', { documentId });
    }
    if (employeeId) {
      return () => openEmployeeRecord(employeeId, deliveryId);
    }
    if (kitId) {
      return () => navigation.navigate('Kit', { kitId });
    }
    return ppeItemId ? () => navigation.navigate('PpeItemDetail', { ppeItemId }) : undefined;
  };
}
