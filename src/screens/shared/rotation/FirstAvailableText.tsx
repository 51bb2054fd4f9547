import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {findFirstToBeAvailable} from '../../../utils/rotation';
import {getMinutesUntil} from '../../../utils/time';
import LiveText from '../live/LiveText';

interface Props {
  rotation: RotationEntry[];
  color?: string;
}

/** Names the technician who is expected to be free first. */
const FirstAvailableText = ({rotation, color}: Props) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {getShortName} = useBoardLookups();
  const entry = findFirstToBeAvailable(rotation);
  if (!entry) {
    return null;
  }
  const name = getShortName(entry.membershipId);

  return (
    <LiveText
      variant="secondary"
      color={color}
      getText={nowMs => {
        const waitMin = getMinutesUntil(entry.expectedFreeAt, nowMs);
        return waitMin === 0
          ? t('board.freeFirstNow', {name})
          : t('board.freeFirst', {name, duration: formatDuration(waitMin)});
      }}
    />
  );
};

export default FirstAvailableText;
