import {ProgressBar} from '../../../components/ui';
import {useServerNow} from '../../../hooks/useServerNow';
import {getMinutesSince} from '../../../utils/time';

interface Props {
  startedAt: string | null;
  durationMin: number;
  color: string;
}

const TurnProgress = ({startedAt, durationMin, color}: Props) => {
  const nowMs = useServerNow();
  const elapsedMin = startedAt ? getMinutesSince(startedAt, nowMs) : 0;
  return <ProgressBar fraction={elapsedMin / durationMin} color={color} />;
};

export default TurnProgress;
