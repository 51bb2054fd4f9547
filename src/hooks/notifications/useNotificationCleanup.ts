import {useEffect} from 'react';
import {selectOwnEntry, selectOwnTurn} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import {useDependencies} from '../../utils/dependenciesContext';

/** Starting a turn or clocking out makes every earlier notification obsolete. */
export function useNotificationCleanup(): void {
  const {notifications} = useDependencies();
  const areObsolete = useAppSelector(
    state =>
      !selectOwnEntry(state) || selectOwnTurn(state)?.status === 'in_progress',
  );

  useEffect(() => {
    if (areObsolete) {
      notifications.clearAll();
    }
  }, [areObsolete, notifications]);
}
