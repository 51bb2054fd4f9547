import {useEffect} from 'react';
import {selectConnectionStatus} from '../../redux/connection/selectors';
import {registerDevice} from '../../redux/notifications/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {SECOND_MS} from '../../utils/time';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Registers the device token each time the live feed connects, and retries until it succeeds. */
export function useDeviceRegistration(): void {
  const dispatch = useAppDispatch();
  const isLive = useAppSelector(selectConnectionStatus) === 'live';

  useEffect(() => {
    if (!isLive) {
      return;
    }
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function attemptRegistration() {
      dispatch(registerDevice()).catch(() => {
        if (!isCancelled) {
          retryTimer = setTimeout(attemptRegistration, RETRY_DELAY_MS);
        }
      });
    }

    attemptRegistration();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [dispatch, isLive]);
}
