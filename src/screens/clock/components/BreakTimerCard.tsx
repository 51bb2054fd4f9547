import Coffee from 'lucide-react-native/icons/coffee';
import {useTranslation} from 'react-i18next';
import type {Break} from '../../../api/generatedApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useServerNow} from '../../../hooks/useServerNow';
import {colors, sizes} from '../../../theme';
import {formatStopwatch, MINUTE_MS} from '../../../utils/time';
import {getWorkedTodayMs, type OpenShift} from '../openShift';
import TimerCard from './TimerCard';

interface Props {
  openBreak: Break;
  openShift: OpenShift | undefined;
}

const BreakTimerCard = ({openBreak, openShift}: Props) => {
  const {t} = useTranslation();
  const {formatDuration, formatTime} = useFormatters();
  const nowMs = useServerNow();
  const startMs = Date.parse(openBreak.startAt);
  const endMs = Date.parse(openBreak.scheduledEndAt);

  return (
    <TimerCard
      gradient="break"
      statusIcon={<Coffee color={colors.onGradient} size={sizes.smallIcon} />}
      status={t('common.status.on_break')}
      statusDetail={
        openBreak.kind === 'auto'
          ? t('clock.startedAutomatically')
          : t('clock.startedAt', {time: formatTime(startMs)})
      }
      time={formatStopwatch(endMs - nowMs)}
      timeCaption={t(nowMs < endMs ? 'clock.breakLeft' : 'clock.breakOver')}
      progress={(nowMs - startMs) / (endMs - startMs)}
      progressCaption={t('clock.backAt', {time: formatTime(endMs)})}
      progressDetail={
        openShift &&
        t('clock.workedDuration', {
          duration: formatDuration(
            Math.floor(getWorkedTodayMs(openShift, nowMs) / MINUTE_MS),
          ),
        })
      }
    />
  );
};

export default BreakTimerCard;
