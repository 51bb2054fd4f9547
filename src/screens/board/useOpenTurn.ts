import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {type Turn, useGetTurnQuery} from '../../api/generatedApi';
import {selectBoard, selectOpenTurnId} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';

/** Returns the turn of the My Turn sheet: from the board while it is active, otherwise from the server. */
export function useOpenTurn() {
  const turnId = useAppSelector(selectOpenTurnId);
  const activeTurn = useAppSelector(state =>
    selectBoard(state)?.activeTurns.find(({id}) => id === turnId),
  );
  const {currentData, error, refetch} = useGetTurnQuery(
    turnId && !activeTurn ? {id: turnId} : skipToken,
  );

  // The previous value stays on screen while its successor loads and while the sheet closes.
  const [lastTurn, setLastTurn] = useState<Turn>();
  const currentTurn = activeTurn ?? currentData;
  if (currentTurn && currentTurn !== lastTurn) {
    setLastTurn(currentTurn);
  }
  const isLastTurnShown =
    turnId === null || (lastTurn?.id === turnId && !error);

  return {
    isOpen: turnId !== null,
    turn: currentTurn ?? (isLastTurnShown ? lastTurn : undefined),
    error,
    refetch,
  };
}
