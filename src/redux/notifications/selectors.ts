import type {RootState} from '../store';

export const selectNotificationPermission = (state: RootState) =>
  state.notifications.permission;
