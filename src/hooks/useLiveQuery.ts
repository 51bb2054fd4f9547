import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {selectBoardVersion} from '../redux/board/selectors';
import {selectConnectionStatus} from '../redux/connection/selectors';
import {useAppSelector} from '../redux/store';

interface Query {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}

/**
 * Refetches `query` on a focused screen after a reconnection and whenever the
 * shop changes. Every write increments the board version, so no cache tags are needed.
 */
export function useLiveQuery<Result extends Query>(query: Result): Result {
  const {isFetching, isUninitialized, refetch} = query;
  const isFocused = useIsFocused();
  const boardVersion = useAppSelector(selectBoardVersion);
  const status = useAppSelector(selectConnectionStatus);
  const revision = `${boardVersion}:${status === 'live'}`;
  const fetchedRevision = useRef(revision);

  useEffect(() => {
    const canRefetch = isFocused && !isFetching && !isUninitialized;
    if (canRefetch && fetchedRevision.current !== revision) {
      fetchedRevision.current = revision;
      refetch();
    }
  }, [isFetching, isFocused, isUninitialized, refetch, revision]);

  // "Reconnecting…" already says that the data on screen may be out of date.
  const isErrorRedundant =
    status === 'reconnecting' && query.currentData !== undefined;
  return isErrorRedundant ? {...query, error: undefined} : query;
}
