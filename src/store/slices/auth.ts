import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../domain/types';

export type AuthStatus = 'restoring' | 'signedOut' | 'signedIn';

interface AuthState {
  status: AuthStatus;
  user: User | null;
  /** The server ended the last session, as opposed to the user signing out. */
  hasSessionExpired: boolean;
}

const initialState: AuthState = { status: 'restoring', user: null, hasSessionExpired: false };

/** Every slice that holds a user's data resets on this action. */
export const signedOut = createAction<{ hasSessionExpired: boolean }>('auth/signedOut');

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    userLoaded: (_state, { payload: user }: PayloadAction<User>): AuthState => ({
      status: 'signedIn',
      user,
      hasSessionExpired: false,
    }),
  },
  extraReducers: builder => {
    builder.addCase(signedOut, (_state, { payload }) => ({
      status: 'signedOut',
      user: null,
      hasSessionExpired: payload.hasSessionExpired,
    }));
  },
});

export const { userLoaded } = authSlice.actions;
