import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {ColorDot} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useServerNow} from '../../../hooks/useServerNow';
import {selectBoard} from '../../../redux/board/selectors';
import {selectShop} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {tones} from '../../../theme';
import {formatStopwatch} from '../../../utils/time';
import {getAutoBreak} from '../autoBreak';
import {getWorkedTodayMs, type OpenShift} from '../openShift';
import TimerCard from './TimerCard';

const LOADING_TIME = '–:––';

interface Props {
  entry: RotationEntry;
  businessDate: string;
  openShift: OpenShift | undefined;
  isLoading: boolean;
}

const WorkTimerCard = ({entry, businessDate, openShift, isLoading}: Props) => {
  const {t} = useTranslation();
  const {formatDuration, formatTimeOnDate} = useFormatters();
  const nowMs = useServerNow();
  const shop = useAppSelector(selectShop);
  const board = useAppSelector(selectBoard);
  if (!shop || !board) {
    return null;
  }
  const autoBreak = getAutoBreak(entry, board.rotation, shop, nowMs);
  const workedCaption = t(
    entry.clockInDate === businessDate
      ? 'clock.workedToday'
      : 'clock.workedThisShift',
  );

  function getTimer() {
    if (openShift) {
      const workedMs = getWorkedTodayMs(openShift, nowMs);
      return {time: formatStopwatch(workedMs), timeCaption: workedCaption};
    }
    if (isLoading) {
      return {time: LOADING_TIME, timeCaption: workedCaption};
    }
    // The board lacks the earlier breaks, so it gives only the elapsed time.
    return {
      time: formatStopwatch(nowMs - Date.parse(entry.clockInAt)),
      timeCaption: t('clock.sinceClockIn'),
    };
  }

  return (
    <TimerCard
      {...getTimer()}
      gradient="working"
      statusIcon={
        <ColorDot
          size={8}
          color={tones[entry.status === 'busy' ? 'warning' : 'success'].fill}
        />
      }
      status={t(`common.status.${entry.status}`)}
      statusDetail={t('clock.clockedInAt', {
        time: formatTimeOnDate(entry.clockInAt, businessDate),
      })}
      progress={autoBreak.progress}
      progressCaption={t(`clock.autoBreak.${autoBreak.phase}`, {
        duration: formatDuration(autoBreak.remainingMin),
      })}
      progressDetail={t('clock.breakLength', {
        duration: formatDuration(shop.breakLengthMin),
      })}
    />
  );
};

export default WorkTimerCard;
