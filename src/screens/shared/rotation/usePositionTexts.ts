import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatCredit} from '../../../i18n/formatters';
import {getReasonBetween, isAvailable} from '../../../utils/rotation';
import {joinDetails} from '../../../utils/text';

/** Returns functions that format the server's position reasons. */
export function usePositionTexts() {
  const {t} = useTranslation();
  const {formatNames, formatTime} = useFormatters();
  const {getShortName} = useBoardLookups();

  return {
    /** Why the first entry of `rotation` is first. */
    describeLead(rotation: RotationEntry[]): string {
      const [first, ...others] = rotation.filter(isAvailable);
      const reasons = first
        ? others.map(other => getReasonBetween(first, other))
        : [];
      const reason = reasons.includes('moved_by_manager')
        ? 'moved_by_manager'
        : reasons[0];
      if (reason === 'free_longer' && !first?.lastTurnEndedAt) {
        return t('board.lead.no_turn_yet');
      }
      return t(`board.lead.${reason ?? 'only'}`);
    },

    /** Why others precede `entry`: by name if they share one reason, otherwise by count. */
    describeAhead({ahead}: RotationEntry, rotation: RotationEntry[]): string {
      const [group] = ahead;
      if (group && ahead.length === 1) {
        const names = rotation
          .filter(({position}) => group.positions.includes(position))
          .map(({membershipId}) => getShortName(membershipId));
        return t(`board.behind.${group.reason}`, {
          count: names.length,
          names: formatNames(names),
        });
      }
      return joinDetails(
        ...ahead.map(({reason, positions}) =>
          t(`board.behindCount.${reason}`, {number: positions.length}),
        ),
      );
    },

    /** Why `first` precedes `second`, with the two values that were compared. */
    describePair(first: RotationEntry, second: RotationEntry): string {
      const firstName = getShortName(first.membershipId);
      const reason = getReasonBetween(first, second);
      switch (reason) {
        case 'fewer_turns':
          return t('board.why.fewer_turns', {
            first: firstName,
            firstValue: formatCredit(first.turnCredit),
            secondValue: formatCredit(second.turnCredit),
          });
        case 'free_longer':
          return first.lastTurnEndedAt && second.lastTurnEndedAt
            ? t('board.why.free_longer', {
                first: firstName,
                firstValue: formatTime(first.lastTurnEndedAt),
                secondValue: formatTime(second.lastTurnEndedAt),
              })
            : t('board.why.no_turn_yet', {first: firstName});
        case 'clocked_in_earlier':
          return t('board.why.clocked_in_earlier', {
            first: firstName,
            firstValue: formatTime(first.clockInAt),
            secondValue: formatTime(second.clockInAt),
          });
        case 'moved_by_manager':
        case 'tie_break':
          return t(`board.why.${reason}`, {first: firstName});
      }
    },
  };
}
