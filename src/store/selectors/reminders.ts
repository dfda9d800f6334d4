import { createSelector } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';

import { listReminders, type Reminder } from '../../domain/reminders';
import { api } from '../api/api';
import type { RootState } from '../types';
import { selectNotificationPermission } from './notifications';
import { selectPpeFiles } from './ppeFiles';
import {
  selectActiveCompany,
  selectActiveScope,
  selectEmployeeScope,
  selectReferenceTime,
} from './scope';

const NO_REMINDERS: Reminder[] = [];

const selectStaffReminders = createSelector(
  [selectActiveCompany, selectPpeFiles, selectReferenceTime],
  (company, files, now) =>
    company && listReminders(company, files, now, { destination: 'alerts', companyId: company.id }),
);

const selectEmployeeQueries = createSelector([selectEmployeeScope], scope => ({
  selectCompany: api.endpoints.getCompany.select(
    scope ? { companyId: scope.companyId } : skipToken,
  ),
  selectFile: api.endpoints.getEmployee.select(scope ?? skipToken),
}));

const selectEmployeeReminders = createSelector(
  [
    (state: RootState) => selectEmployeeQueries(state).selectCompany(state).data,
    (state: RootState) => selectEmployeeQueries(state).selectFile(state).data,
    selectReferenceTime,
  ],
  (company, file, now) =>
    company && file
      ? listReminders(company, [file], now, {
          destination: 'myPpe',
          companyId: company.id,
          employeeId: file.employee.id,
        })
      : null,
);

/** The reminders of the active scope. Null while their data is not loaded, so the scheduled ones stay. */
export function selectReminders(state: RootState): Reminder[] | null {
  const permission = selectNotificationPermission(state);
  if (permission !== 'granted') {
    return permission === null ? null : NO_REMINDERS;
  }
  if (selectEmployeeScope(state) !== null) {
    return selectEmployeeReminders(state);
  }
  return selectActiveScope(state) === null ? NO_REMINDERS : selectStaffReminders(state);
}
