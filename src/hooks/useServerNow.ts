import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {selectClockOffsetMs} from '../redux/connection/selectors';
import {useAppSelector} from '../redux/store';
import {SECOND_MS} from '../utils/time';

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

function notifyTickListeners() {
  // Android's foreground service keeps timers running for the whole shift.
  if (AppState.currentState !== 'background') {
    tickListeners.forEach(listener => listener());
  }
}

/** All listeners share one interval, so React renders their updates in one batch. */
function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0) {
    tickTimer = setInterval(notifyTickListeners, SECOND_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickTimer);
    }
  };
}

/**
 * Returns the server's time in epoch milliseconds and renders the calling component every
 * second while it is on screen. Call it only in the smallest component that shows a timer.
 */
export function useServerNow(): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const isFocused = useIsFocused();
  const [phoneNowMs, setPhoneNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setPhoneNowMs(Date.now());
    updateNow();
    if (isFocused) {
      return subscribeToTicks(updateNow);
    }
  }, [clockOffsetMs, isFocused]);

  return phoneNowMs + clockOffsetMs;
}
