import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {api, type Turn} from '../../api/generatedApi';
import {useIsOverlayPresented} from '../../components/ui';
import {
  selectAlertedTurnId,
  selectIsBoardFromServer,
  selectOwnEntry,
  selectOwnTurn,
} from '../../redux/board/selectors';
import {alertedTurnChanged, myTurnOpened} from '../../redux/board/slice';
import {selectMembershipId} from '../../redux/session/selectors';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {useDependencies} from '../../utils/dependenciesContext';
import {getTurnOutcome} from '../../utils/rotation';

interface TurnAlert {
  kind: 'assigned' | 'cancelled' | 'reassigned';
  turn: Turn;
}

/**
 * Raises an alert with a haptic when the user gets or loses a turn. It reads
 * only the board, so a turn alerts once whether it came by socket, push or refetch.
 */
export function useTurnAlerts() {
  const {haptics} = useDependencies();
  const dispatch = useAppDispatch();
  const ownId = useAppSelector(selectMembershipId);
  const ownEntry = useAppSelector(selectOwnEntry);
  const ownTurn = useAppSelector(selectOwnTurn);
  const alertedTurnId = useAppSelector(selectAlertedTurnId);
  const isFromServer = useAppSelector(selectIsBoardFromServer);
  const isOverlayPresented = useIsOverlayPresented();
  const hasLoaded = useRef(false);
  const [alert, setAlert] = useState<TurnAlert | null>(null);

  function reportNewTurn(turn: Turn) {
    haptics.triggerAlert();
    setAlert({kind: 'assigned', turn});
    // A sheet would cover the banner.
    if (isOverlayPresented) {
      dispatch(myTurnOpened(turn.id));
    }
  }

  async function reportLostTurn(id: string) {
    const {data: turn} = await dispatch(
      api.endpoints.getTurn.initiate(
        {id},
        {forceRefetch: true, subscribe: false},
      ),
    );
    const kind = turn && getTurnOutcome(turn, ownId);
    if (turn && (kind === 'cancelled' || kind === 'reassigned')) {
      haptics.triggerAlert();
      // An alert for a turn that was assigned meanwhile takes precedence.
      setAlert(current => current ?? {kind, turn});
    }
  }

  const handleTurnChange = useEffectEvent(() => {
    dispatch(alertedTurnChanged(ownTurn?.id ?? null));
    if (ownTurn) {
      // A turn in progress raises an alert only if it was reassigned while the app was running.
      if (ownTurn.status === 'assigned' || hasLoaded.current) {
        reportNewTurn(ownTurn);
      }
      return;
    }
    setAlert(null);
    const isFinished = ownEntry?.finishedTurns.some(
      ({id}) => id === alertedTurnId,
    );
    if (alertedTurnId && !isFinished) {
      reportLostTurn(alertedTurnId);
    }
  });

  const ownTurnId = ownTurn?.id ?? null;
  useEffect(() => {
    if (isFromServer && ownTurnId !== alertedTurnId) {
      handleTurnChange();
    }
    hasLoaded.current = isFromServer;
  }, [alertedTurnId, isFromServer, ownTurnId]);

  const hasStatusChanged =
    alert?.kind === 'assigned' && alert.turn.status !== ownTurn?.status;
  const dismissAlert = useCallback(() => setAlert(null), []);
  return {alert: hasStatusChanged ? null : alert, dismissAlert};
}
