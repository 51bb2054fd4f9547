import {useEffect, useState} from 'react';
import {selectClockOffsetMs} from '../redux/connection/selectors';
import {useAppSelector} from '../redux/store';
import {SECOND_MS} from '../utils/time';

/**
 * Returns the server's time in epoch milliseconds and renders the calling
 * component every second. Call it only in the smallest component that shows a timer.
 */
export function useServerNow(): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [phoneNowMs, setPhoneNowMs] = useState(Date.now);

  useEffect(() => {
    setPhoneNowMs(Date.now());
    const timer = setInterval(() => setPhoneNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clockOffsetMs]);

  return phoneNowMs + clockOffsetMs;
}
