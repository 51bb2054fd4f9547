import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NotificationPermission} from '../../types/notifications';

export interface NotificationsState {
  /** Null until it has been read from the OS. */
  permission: NotificationPermission | null;
}

const initialState: NotificationsState = {permission: null};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionReceived(
      state,
      {payload}: PayloadAction<NotificationPermission>,
    ) {
      state.permission = payload;
    },
  },
});

export const {permissionReceived} = notificationsSlice.actions;
