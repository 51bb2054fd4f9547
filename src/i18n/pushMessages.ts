import type {TFunction} from 'i18next';
import type {PushPayload} from '../api/generatedApi';
import type {NotificationText, PushMessage} from '../types/notifications';
import {joinDetails} from '../utils/text';
import type {Formatters} from './formatters';

function getText(
  payload: PushPayload,
  t: TFunction,
  {formatDuration}: Formatters,
): NotificationText {
  switch (payload.type) {
    case 'turn.assigned':
      return {
        title: t('notifications.turnAssigned'),
        body: joinDetails(payload.serviceName, payload.customerLabel),
      };
    case 'turn.cancelled':
      return {
        title: t('notifications.turnCancelled'),
        body: joinDetails(payload.serviceName, payload.customerLabel),
      };
    case 'rotation.next':
      return {
        title: t('board.banner.next'),
        body: t('notifications.nextBody'),
      };
    case 'break.started':
      return {
        title: t(`notifications.breakStarted.${payload.kind}`),
        body: t('notifications.breakStarted.body', {
          duration: formatDuration(payload.lengthMin),
        }),
      };
    case 'break.ended':
      return {
        title: t('notifications.breakEnded.title'),
        body: t('notifications.breakEnded.body'),
      };
  }
}

/**
 * Messages about one turn share an id, so a cancellation replaces its assignment.
 * The others use their type, so a push replaces its locally scheduled equivalent.
 */
export function buildPushMessage(
  payload: PushPayload,
  t: TFunction,
  formatters: Formatters,
): PushMessage {
  const id = 'turnId' in payload ? `turn.${payload.turnId}` : payload.type;
  return {id, payload, ...getText(payload, t, formatters)};
}
