import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import type {PushPayload} from '../api/generatedApi';
import {LiveClient} from '../api/liveClient';
import {receiveLiveMessage, refreshBoard} from '../redux/board/thunks';
import {connectionDropped, connectionOpened} from '../redux/connection/slice';
import {selectToken} from '../redux/session/selectors';
import {refreshAccount} from '../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../redux/store';
import {useDependencies} from '../utils/dependenciesContext';

/** Keeps the live feed connected while the calling component is mounted. */
export function useLiveFeed(onPush: (payload: PushPayload) => void): void {
  const {openSocket, networkStatus} = useDependencies();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const handlePush = useEffectEvent(onPush);

  useEffect(() => {
    if (!token) {
      return;
    }
    let hasDropped = false;
    const client = new LiveClient({
      openSocket,
      token,
      onOpen() {
        dispatch(connectionOpened());
        // Messages have no replay, so anything sent before this socket opened is fetched.
        dispatch(refreshBoard());
        if (hasDropped) {
          dispatch(refreshAccount());
        }
      },
      onMessage(message) {
        if (message.type === 'push') {
          handlePush(message.payload);
        } else {
          dispatch(receiveLiveMessage(message));
        }
      },
      onDrop() {
        hasDropped = true;
        dispatch(connectionDropped());
        // A WebSocket does not expose a refusal's status; an HTTP request reveals a revoked session.
        dispatch(refreshBoard());
      },
    });
    client.connect();
    dispatch(refreshBoard());

    let wasOnline = true;
    const unsubscribeFromNetwork = networkStatus.onChange(isOnline => {
      if (isOnline && !wasOnline) {
        client.connect();
      } else if (!isOnline && wasOnline) {
        client.drop();
      }
      wasOnline = isOnline;
    });

    // iOS suspends the socket of a background app without closing it.
    let wasInBackground = false;
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        client.connect();
      }
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      client.close();
    };
  }, [dispatch, networkStatus, openSocket, token]);
}
