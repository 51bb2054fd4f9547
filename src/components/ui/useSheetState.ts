import {useCallback, useState} from 'react';

/** Keeps `item` after `close`, so a sheet still has its content while it animates out. */
export function useSheetState<Item>() {
  const [item, setItem] = useState<Item>();
  const [isVisible, setIsVisible] = useState(false);

  const open = useCallback((nextItem: Item) => {
    setItem(nextItem);
    setIsVisible(true);
  }, []);
  const close = useCallback(() => setIsVisible(false), []);

  return {item, isVisible, open, close};
}
