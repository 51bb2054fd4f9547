import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {buildPushMessage} from '../../i18n/pushMessages';
import {selectOwnEntry} from '../../redux/board/selectors';
import {selectClockOffsetMs} from '../../redux/connection/selectors';
import {selectNotificationPermission} from '../../redux/notifications/selectors';
import {selectShop} from '../../redux/session/selectors';
import {useAppSelector} from '../../redux/store';
import {predictBreakReminders} from '../../utils/breakReminders';
import {useDependencies} from '../../utils/dependenciesContext';
import {useFormatters} from '../useFormatters';

/** iOS suspends the socket of a background app, so break notifications are scheduled in advance. */
export function useBreakReminders(): void {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {notifications, device} = useDependencies();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const entry = useAppSelector(selectOwnEntry);
  const shop = useAppSelector(selectShop);
  const isEnabled =
    useAppSelector(selectNotificationPermission) === 'granted' &&
    device.platform === 'ios';
  const reminders = entry && shop ? predictBreakReminders(entry, shop) : [];
  // Each board has new objects; only a change of value reschedules.
  const remindersKey = JSON.stringify(reminders);

  const scheduleReminders = useEffectEvent(() => {
    const serverNowMs = Date.now() + clockOffsetMs;
    notifications.replaceScheduled(
      reminders
        .filter(({fireAtMs}) => fireAtMs > serverNowMs)
        .map(({payload, fireAtMs}) => ({
          ...buildPushMessage(payload, t, formatters),
          delayMs: fireAtMs - serverNowMs,
        })),
    );
  });

  useEffect(() => {
    if (isEnabled) {
      scheduleReminders();
      return () => {
        notifications.replaceScheduled([]);
      };
    }
  }, [clockOffsetMs, isEnabled, notifications, remindersKey, t]);
}
