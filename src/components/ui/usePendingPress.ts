import {useRef, useState} from 'react';

export type PressHandler = () => unknown;

/** While the promise that `onPress` returns is pending, reports progress and ignores further presses. */
export function usePendingPress(onPress: PressHandler) {
  const [isPending, setIsPending] = useState(false);
  // State is stale until the next render, so a second press in the same frame needs a ref.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {isPending, handlePress};
}
