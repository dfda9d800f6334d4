import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationTarget } from '../../domain/notifications';
import type { NotificationPermission } from '../../services/SystemNotifications';
import { signedOut } from './auth';

interface NotificationsState {
  /** Null until the system has reported it. */
  permission: NotificationPermission | null;
  /** The target of a pressed notification, until the navigator has opened it. */
  pendingTarget: NotificationTarget | null;
}

const initialState: NotificationsState = { permission: null, pendingTarget: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionLoaded(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
    notificationPressed(state, { payload }: PayloadAction<NotificationTarget>) {
      state.pendingTarget = payload;
    },
    pendingTargetCleared(state) {
      state.pendingTarget = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => {
      state.pendingTarget = null;
    });
  },
});

export const { permissionLoaded, notificationPressed, pendingTargetCleared } =
  notificationsSlice.actions;
