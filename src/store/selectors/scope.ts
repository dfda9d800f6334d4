import { createSelector } from '@reduxjs/toolkit';

import { getCalendarDate } from '../../domain/dates';
import { createDueContext } from '../../domain/dueState';
import { compareText, normalizeSearchText } from '../../domain/search';
import { isSameScope } from '../../domain/snapshot';
import type { PpeItem } from '../../domain/types';
import { resolveLanguage } from '../../i18n';
import type { RootState } from '../types';

const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const selectAuthStatus = (state: RootState) => state.auth.status;
export const selectCurrentUser = (state: RootState) => state.auth.user;
export const selectHasSessionExpired = (state: RootState) => state.auth.hasSessionExpired;
export const selectLanguagePreference = (state: RootState) => state.preferences.language;
export const selectThemePreference = (state: RootState) => state.preferences.theme;
export const selectActiveScope = (state: RootState) => state.activeScope.scope;
/** Set while the user acts as an employee. The active scope is then null. */
export const selectEmployeeScope = (state: RootState) => state.activeScope.employeeScope;
export const selectReferenceTime = (state: RootState) => state.snapshot.referenceTime;

/** The preferred language, or by default the supported one closest to the device's. */
export function selectLanguage(state: RootState, deviceLanguageTag: string) {
  const preference = selectLanguagePreference(state);
  return preference === 'system' ? resolveLanguage(deviceLanguageTag) : preference;
}

/** Null until the first pull of the active scope completes. */
export function selectSnapshot(state: RootState) {
  const { snapshot } = state.snapshot;
  return snapshot !== null && isSameScope(snapshot.scope, selectActiveScope(state))
    ? snapshot
    : null;
}

const selectReferenceData = (state: RootState) => selectSnapshot(state)?.referenceData;

export const selectActiveCompany = (state: RootState) =>
  selectReferenceData(state)?.company ?? null;

/** Null for "All units". */
export function selectActiveUnit(state: RootState) {
  const unitId = selectActiveScope(state)?.unitId;
  return selectActiveCompany(state)?.units.find(unit => unit.id === unitId) ?? null;
}

export const selectRole = (state: RootState) => selectActiveCompany(state)?.role ?? null;

/** An archived company is read-only. */
export const selectIsCompanyArchived = (state: RootState) =>
  selectActiveCompany(state)?.archived ?? false;

export const selectAcknowledgement = (state: RootState) =>
  selectReferenceData(state)?.acknowledgement ?? null;

/** The company's time zone, or the device's while no company is loaded. */
export const selectTimeZone = (state: RootState) =>
  selectActiveCompany(state)?.timeZone ?? DEVICE_TIME_ZONE;

/** Today in the company's time zone. It changes at the company's midnight. */
export const selectToday = createSelector([selectReferenceTime, selectTimeZone], getCalendarDate);

/** Returns the device's time corrected by the last known offset from the server's clock. */
export function getCorrectedTime(state: RootState): number {
  return Date.now() + state.snapshot.clockOffsetMs;
}

/** Ordered by name, archived items included. */
export const selectCatalog = createSelector([selectReferenceData], referenceData =>
  (referenceData?.ppeItems ?? [])
    .map(item => ({ item, sortKey: normalizeSearchText(item.name) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ item }) => item),
);

export const selectPpeItemsById = createSelector(
  [selectCatalog],
  (items): ReadonlyMap<string, PpeItem> => new Map(items.map(item => [item.id, item])),
);

/** The argument of getLineDueState and getEmployeeSummary. */
export const selectDueContext = createSelector(
  [selectToday, selectTimeZone, selectActiveCompany, selectCatalog],
  (today, timeZone, company, ppeItems) =>
    createDueContext({ today, timeZone, alertLeadDays: company?.alertLeadDays ?? 0, ppeItems }),
);

/** True for an admin of an active company that is not archived. */
export function selectCanAdminister(state: RootState): boolean {
  const company = selectActiveCompany(state);
  return company?.role === 'admin' && !company.archived;
}
