import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { isSameScope, type Scope } from '../../domain/snapshot';
import { signedOut } from './auth';

/** The company in which the user acts as an employee, and their own record in it. */
export interface EmployeeScope {
  companyId: string;
  employeeId: string;
}

/** At most one of `scope` and `employeeScope` is set. */
interface ActiveScopeState {
  scope: Scope | null;
  employeeScope: EmployeeScope | null;
  /** The device's time when the data of `employeeScope` was last refreshed. */
  employeeSyncedAt: string | null;
}

const initialState: ActiveScopeState = { scope: null, employeeScope: null, employeeSyncedAt: null };

export const activeScopeSlice = createSlice({
  name: 'activeScope',
  initialState,
  reducers: {
    /** Selects a company in which the user is staff, or none, and starts a sync. */
    scopeSelected: (state, { payload: scope }: PayloadAction<Scope | null>) =>
      scope !== null && isSameScope(state.scope, scope) ? state : { ...initialState, scope },
    /** Selects the user's own PPE in a company, and starts a sync that pulls no snapshot. */
    employeeScopeSelected: (state, { payload: employeeScope }: PayloadAction<EmployeeScope>) =>
      state.employeeScope?.employeeId === employeeScope.employeeId
        ? state
        : { ...initialState, employeeScope },
    employeeScopeSynced(state, { payload: timestamp }: PayloadAction<string>) {
      state.employeeSyncedAt = timestamp;
    },
    /** The server denied the user access to the active company. */
    membershipLost: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { scopeSelected, employeeScopeSelected, employeeScopeSynced, membershipLost } =
  activeScopeSlice.actions;

/** Matches the actions after which no cached company data may remain. */
export const isAccessEnded = isAnyOf(signedOut, membershipLost);
