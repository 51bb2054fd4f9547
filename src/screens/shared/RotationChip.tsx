import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../api/generatedApi';
import {StatusChip} from '../../components/ui';
import {useFormatters} from '../../hooks/useFormatters';
import {useServerNow} from '../../hooks/useServerNow';
import {isNext} from '../../utils/rotation';
import {getMinutesUntil} from '../../utils/time';

const BreakChip = ({endAt}: {endAt: string}) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const duration = formatDuration(getMinutesUntil(endAt, useServerNow()));
  return <StatusChip tone="info" label={t('board.breakLeft', {duration})} />;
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
  if (isNext(entry)) {
    return <StatusChip tone="solid" label={t('common.status.next')} />;
  }
  return (
    <StatusChip
      tone={entry.status === 'busy' ? 'warning' : 'success'}
      label={t(`common.status.${entry.status}`)}
    />
  );
};

export default RotationChip;
