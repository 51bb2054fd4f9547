import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import type {PushPayload} from '../../api/generatedApi';
import {buildPushMessage} from '../../i18n/pushMessages';
import {selectOwnTurn, selectServicesById} from '../../redux/board/selectors';
import {refreshBoard} from '../../redux/board/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {useDependencies} from '../../utils/dependenciesContext';
import {useFormatters} from '../useFormatters';

/**
 * Returns a function that raises a push in the OS. Pushes have no replay, so in the
 * background an assignment on the board is raised too; whichever comes second is dropped.
 */
export function usePushDelivery(): (payload: PushPayload) => void {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {pushService} = useDependencies();
  const dispatch = useAppDispatch();
  const ownTurn = useAppSelector(selectOwnTurn);
  const servicesById = useAppSelector(selectServicesById);
  const deliveredTurnIdRef = useRef<string | null>(null);

  function deliverPush(payload: PushPayload) {
    if (payload.type === 'turn.assigned') {
      if (payload.turnId === deliveredTurnIdRef.current) {
        return;
      }
      deliveredTurnIdRef.current = payload.turnId;
    } else if (payload.type === 'turn.cancelled') {
      forgetDelivery(payload.turnId);
    }
    pushService.deliver(buildPushMessage(payload, t, formatters));
  }

  /** A turn that was reassigned can return to her with the same id. */
  function forgetDelivery(turnId: string) {
    if (turnId === deliveredTurnIdRef.current) {
      deliveredTurnIdRef.current = null;
    }
  }

  const deliverOwnTurn = useEffectEvent(() => {
    if (ownTurn && AppState.currentState === 'background') {
      deliverPush({
        type: 'turn.assigned',
        turnId: ownTurn.id,
        serviceName: servicesById.get(ownTurn.serviceId)?.name ?? '',
        customerLabel: ownTurn.customerLabel,
      });
    }
  });

  const ownTurnId = ownTurn?.id;
  useEffect(() => {
    if (ownTurnId) {
      deliverOwnTurn();
      return () => forgetDelivery(ownTurnId);
    }
  }, [ownTurnId]);

  const refreshIfTurnIsMissing = useEffectEvent((payload: PushPayload) => {
    if (payload.type === 'turn.assigned' && payload.turnId !== ownTurnId) {
      dispatch(refreshBoard());
    }
  });

  useEffect(
    () => pushService.onMessage(payload => refreshIfTurnIsMissing(payload)),
    [pushService],
  );

  return deliverPush;
}
