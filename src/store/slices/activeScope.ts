import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { isSameScope, type Scope } from '../../domain/snapshot';
import { signedOut } from './auth';

const initialState: { scope: Scope | null } = { scope: null };

export const activeScopeSlice = createSlice({
  name: 'activeScope',
  initialState,
  reducers: {
    /** Selects a company in which the user is staff, or none, and starts a sync. */
    scopeSelected(state, { payload: scope }: PayloadAction<Scope | null>) {
      if (!isSameScope(state.scope, scope)) {
        state.scope = scope;
      }
    },
    /** The server denied the user access to the active company. */
    membershipLost: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { scopeSelected, membershipLost } = activeScopeSlice.actions;

/** Matches the actions after which no cached company data may remain. */
export const isAccessEnded = isAnyOf(signedOut, membershipLost);
