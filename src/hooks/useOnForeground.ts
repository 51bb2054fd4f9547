import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `callback` each time the app becomes active, such as on return from the OS settings. */
export function useOnForeground(callback: () => unknown): void {
  const handleForeground = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
