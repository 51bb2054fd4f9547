import {useEffect, useState} from 'react';

const DOUBLE_TAP_GUARD_MS = 1500;

/**
 * Returns false for a moment after `isShown` becomes true. A button that
 * replaces another stays disabled meanwhile, so a double tap cannot press both.
 */
export function useIsSettled(isShown: boolean, isInitiallySettled = false) {
  const [isSettled, setIsSettled] = useState(isInitiallySettled);

  useEffect(() => {
    if (!isShown) {
      setIsSettled(false);
      return;
    }
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return isSettled;
}
