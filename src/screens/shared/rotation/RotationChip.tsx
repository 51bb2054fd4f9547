import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {StatusChip} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useServerNow} from '../../../hooks/useServerNow';
import {selectActiveTurn} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {isNext, isStartOverdue} from '../../../utils/rotation';
import {getMinutesUntil} from '../../../utils/time';

const BreakChip = ({endAt}: {endAt: string}) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const duration = formatDuration(getMinutesUntil(endAt, useServerNow()));
  return <StatusChip tone="info" label={t('board.breakLeft', {duration})} />;
};

/** Repeats the flag of an unstarted turn, whose card can be far below the rotation. */
const BusyChip = ({membershipId}: {membershipId: string}) => {
  const {t} = useTranslation();
  const nowMs = useServerNow();
  const turn = useAppSelector(state => selectActiveTurn(state, membershipId));
  return turn && isStartOverdue(turn, nowMs) ? (
    <StatusChip tone="error" label={t('board.turn.notStarted')} />
  ) : (
    <StatusChip tone="warning" label={t('common.status.busy')} />
  );
};

interface Props {
  /** Undefined for a member who is not clocked in. */
  entry: RotationEntry | undefined;
}

const RotationChip = ({entry}: Props) => {
  const {t} = useTranslation();
  if (!entry) {
    return <StatusChip tone="neutral" label={t('common.status.off')} />;
  }
  if (entry.openBreak) {
    return <BreakChip endAt={entry.openBreak.scheduledEndAt} />;
  }
  if (entry.status === 'busy') {
    return <BusyChip membershipId={entry.membershipId} />;
  }
  return isNext(entry) ? (
    <StatusChip tone="solid" label={t('common.status.next')} />
  ) : (
    <StatusChip tone="success" label={t('common.status.available')} />
  );
};

export default RotationChip;
