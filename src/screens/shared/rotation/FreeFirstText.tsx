import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {findFreeFirst} from '../../../utils/rotation';
import {getMinutesUntil} from '../../../utils/time';
import LiveText from '../live/LiveText';

interface Props {
  rotation: RotationEntry[];
  color?: string;
}

/** Names the technician who is expected to be free first. */
const FreeFirstText = ({rotation, color}: Props) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {getShortName} = useBoardLookups();
  const freeFirst = findFreeFirst(rotation);
  if (!freeFirst) {
    return null;
  }
  const name = getShortName(freeFirst.membershipId);

  return (
    <LiveText
      variant="secondary"
      color={color}
      getText={nowMs => {
        const waitMin = getMinutesUntil(freeFirst.expectedFreeAt, nowMs);
        return waitMin === 0
          ? t('board.freeFirstNow', {name})
          : t('board.freeFirst', {name, duration: formatDuration(waitMin)});
      }}
    />
  );
};

export default FreeFirstText;
