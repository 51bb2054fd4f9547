import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import type {RotationEntry} from '../../api/generatedApi';
import {selectOwnEntry, selectOwnTurn} from '../../redux/board/selectors';
import {selectConnectionStatus} from '../../redux/connection/selectors';
import {selectShop} from '../../redux/session/selectors';
import {useAppSelector} from '../../redux/store';
import type {NotificationText} from '../../types/notifications';
import {useDependencies} from '../../utils/dependenciesContext';
import {useFormatters} from '../useFormatters';
import {useOnForeground} from '../useOnForeground';

/** Returns null while the member is not clocked in. */
function useConnectionText(): NotificationText | null {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const entry = useAppSelector(selectOwnEntry);
  const turn = useAppSelector(selectOwnTurn);
  const shop = useAppSelector(selectShop);
  const connectionStatus = useAppSelector(selectConnectionStatus);

  function getPositionText({openBreak, position}: RotationEntry): string {
    if (openBreak) {
      const time = formatTime(openBreak.scheduledEndAt);
      return t('notifications.connection.onBreak', {time});
    }
    if (turn) {
      return turn.status === 'assigned'
        ? t('notifications.turnAssigned')
        : t('notifications.connection.working');
    }
    return position === 1
      ? t('board.banner.next')
      : t('board.banner.ahead', {count: position - 1});
  }

  if (!entry) {
    return null;
  }
  if (connectionStatus === 'reconnecting') {
    return {
      title: t('common.connection.reconnecting'),
      body: t('notifications.connection.reconnecting'),
    };
  }
  return {
    title: getPositionText(entry),
    body: t('notifications.connection.clockedIn', {shopName: shop?.name}),
  };
}

/** Runs Android's foreground service while the member is clocked in, with her position as its text. */
export function useBackgroundConnection(): void {
  const {notifications} = useDependencies();
  const text = useConnectionText();
  const isClockedIn = text !== null;
  const isRunningRef = useRef(false);

  function showText() {
    // Android lets a background app update a running service, but not start one.
    const isAllowed =
      isRunningRef.current || AppState.currentState !== 'background';
    if (text && isAllowed) {
      isRunningRef.current = true;
      notifications.startBackgroundConnection(text);
    }
  }

  const handleTextChange = useEffectEvent(showText);
  useEffect(() => handleTextChange(), [text?.title, text?.body]);
  useOnForeground(showText);

  useEffect(() => {
    if (isClockedIn) {
      return () => {
        isRunningRef.current = false;
        notifications.stopBackgroundConnection();
      };
    }
  }, [isClockedIn, notifications]);
}
