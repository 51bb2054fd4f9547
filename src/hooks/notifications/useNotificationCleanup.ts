import {useEffect, useRef} from 'react';
import {selectOwnEntry, selectOwnTurn} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import {useDependencies} from '../../utils/dependenciesContext';

/** Clocking out or starting a turn makes every earlier notification obsolete. */
export function useNotificationCleanup(): void {
  const {notifications} = useDependencies();
  const isClockedIn = useAppSelector(state => !!selectOwnEntry(state));
  const turn = useAppSelector(selectOwnTurn);
  const previousTurnRef = useRef(turn);

  useEffect(() => {
    if (!isClockedIn) {
      notifications.clearAll();
    }
  }, [isClockedIn, notifications]);

  // A turn that is reassigned to her can already be in progress, and keeps its notification.
  useEffect(() => {
    const previousTurn = previousTurnRef.current;
    previousTurnRef.current = turn;
    if (
      previousTurn?.status === 'assigned' &&
      turn?.status === 'in_progress' &&
      turn.id === previousTurn.id
    ) {
      notifications.clearAll();
    }
  }, [notifications, turn]);
}
