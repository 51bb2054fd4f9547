import {createSelector} from '@reduxjs/toolkit';
import {getShortName} from '../../utils/names';
import {selectMembershipId} from '../session/selectors';
import type {RootState} from '../store';

export const selectBoard = (state: RootState) => state.board.snapshot;

export const selectBoardVersion = (state: RootState) =>
  state.board.snapshot?.version;

export const selectIsBoardFromServer = (state: RootState) =>
  state.board.isFromServer;

export const selectBoardLoadErrorCode = (state: RootState) =>
  state.board.loadErrorCode;

export const selectAlertedTurnId = (state: RootState) =>
  state.board.alertedTurnId;

export const selectOpenTurnId = (state: RootState) => state.board.openTurnId;

export const selectRotationEntry = (state: RootState, membershipId?: string) =>
  selectBoard(state)?.rotation.find(
    entry => entry.membershipId === membershipId,
  );

/** The signed-in member's rotation entry; undefined while she is not clocked in. */
export const selectOwnEntry = (state: RootState) =>
  selectRotationEntry(state, selectMembershipId(state));

export const selectActiveTurn = (state: RootState, membershipId?: string) =>
  selectBoard(state)?.activeTurns.find(
    turn => turn.membershipId === membershipId,
  );

export const selectOwnTurn = (state: RootState) =>
  selectActiveTurn(state, selectMembershipId(state));

export const selectServicesById = createSelector(
  (state: RootState) => selectBoard(state)?.services,
  (services = []) => new Map(services.map(service => [service.id, service])),
);

export const selectActiveServices = createSelector(
  (state: RootState) => selectBoard(state)?.services,
  (services = []) => services.filter(service => !service.archived),
);

/** The rotation followed by the members who are off duty. */
export const selectTurnRecords = createSelector(selectBoard, board =>
  board ? [...board.rotation, ...board.offDuty] : [],
);

export const selectTurnRecord = (state: RootState, membershipId?: string) =>
  selectTurnRecords(state).find(record => record.membershipId === membershipId);

/** The name by which a sentence refers to each member. */
export const selectShortNamesById = createSelector(
  selectTurnRecords,
  records => {
    const names = records.map(record => record.displayName);
    return new Map(
      records.map(({membershipId, displayName}) => [
        membershipId,
        getShortName(displayName, names),
      ]),
    );
  },
);
