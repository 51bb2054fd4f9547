import {useTranslation} from 'react-i18next';
import type {RotationEntry} from '../../../api/generatedApi';
import {Avatar, ChoiceRow} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {isAvailable, isNext} from '../../../utils/rotation';
import {joinDetails} from '../../../utils/text';
import {getMinutesSince} from '../../../utils/time';
import LiveText from '../live/LiveText';
import RotationChip from '../rotation/RotationChip';
import {useCarryOverLabel} from '../rotation/useCarryOverLabel';

interface Props {
  entry: RotationEntry;
  /** The row says so if the technician does not do this service. */
  service: {id: string; name: string} | undefined;
  isSelected: boolean;
  onPress: () => void;
}

const TechnicianChoice = ({entry, service, isSelected, onPress}: Props) => {
  const {t} = useTranslation();
  const {formatDuration, formatTurns} = useFormatters();
  const isNarrow = useIsNarrow();
  const carryOverLabel = useCarryOverLabel(entry);
  const isExcluded = service && entry.excludedServiceIds.includes(service.id);

  function getDetail(nowMs: number): string {
    const duration = formatDuration(
      getMinutesSince(entry.availableSince, nowMs),
    );
    const availability = isAvailable(entry) && t('board.freeFor', {duration});
    return joinDetails(
      formatTurns(entry.turnCredit),
      carryOverLabel ?? availability,
      isExcluded && t('assign.doesNotDo', {service: service.name}),
    );
  }

  return (
    <ChoiceRow
      title={entry.displayName}
      detail={<LiveText variant="secondary" getText={getDetail} />}
      leading={
        !isNarrow && (
          <Avatar name={entry.displayName} isHighlighted={isSelected} />
        )
      }
      trailing={
        (isNext(entry) || !isAvailable(entry)) && <RotationChip entry={entry} />
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

export default TechnicianChoice;
