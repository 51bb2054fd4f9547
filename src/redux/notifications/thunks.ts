import {api} from '../../api/generatedApi';
import type {AppThunk} from '../store';
import {permissionReceived} from './slice';

export function refreshNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {notifications}) => {
    dispatch(permissionReceived(await notifications.getPermission()));
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {notifications}) => {
    dispatch(permissionReceived(await notifications.requestPermission()));
  };
}

/** Rejects if the device token cannot be read or the server does not store it. */
export function registerDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {pushService, device}) => {
    const registerDeviceRequest = {
      token: await pushService.register(),
      platform: device.platform,
    };
    await dispatch(
      api.endpoints.registerDevice.initiate(
        {registerDeviceRequest},
        {track: false},
      ),
    ).unwrap();
  };
}
