import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {PushPayload} from '../../api/generatedApi';
import {refreshNotificationPermission} from '../../redux/notifications/thunks';
import {useAppDispatch} from '../../redux/store';
import {useDependencies} from '../../utils/dependenciesContext';
import {useOnForeground} from '../useOnForeground';
import {useBackgroundConnection} from './useBackgroundConnection';
import {useBreakReminders} from './useBreakReminders';
import {useDeviceRegistration} from './useDeviceRegistration';
import {useKeepAwakeOnShift} from './useKeepAwakeOnShift';
import {useNotificationCleanup} from './useNotificationCleanup';
import {useNotificationTaps} from './useNotificationTaps';
import {usePushDelivery} from './usePushDelivery';

/** Runs everything that alerts a member through the OS. Returns the handler for the live feed's pushes. */
export function useNotifications(): (payload: PushPayload) => void {
  const {t} = useTranslation();
  const {notifications} = useDependencies();
  const dispatch = useAppDispatch();

  // This effect precedes the others, because Android drops a notification whose channel does not exist.
  useEffect(() => {
    notifications.configureChannels({
      alerts: t('notifications.channels.alerts'),
      connection: t('notifications.channels.connection'),
    });
  }, [notifications, t]);

  useEffect(() => {
    dispatch(refreshNotificationPermission());
  }, [dispatch]);
  useOnForeground(() => dispatch(refreshNotificationPermission()));

  useDeviceRegistration();
  useNotificationTaps();
  useNotificationCleanup();
  useBreakReminders();
  useBackgroundConnection();
  useKeepAwakeOnShift();
  return usePushDelivery();
}
