import {useNavigation} from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import {useTranslation} from 'react-i18next';
import ProblemCard from '../../../components/ProblemCard';
import {ActionButton} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectIsManager} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';

interface Props {
  clockInDate: string;
  shiftId: string | undefined;
}

/** Flags a shift that is still open from an earlier date, which is usually a forgotten clock-out. */
const EarlierShiftCard = ({clockInDate, shiftId}: Props) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);

  return (
    <ProblemCard
      icon={ClockAlert}
      tone="warning"
      title={t('board.sinceDay', {
        day: formatDate(clockInDate, 'weekday'),
      })}
      message={t(
        isManager
          ? 'clock.earlierShift.managerMessage'
          : 'clock.earlierShift.message',
      )}>
      {isManager && shiftId && (
        <ActionButton
          variant="secondary"
          size="small"
          label={t('clock.earlierShift.correct')}
          onPress={() => navigation.navigate('ShiftEditor', {shiftId})}
        />
      )}
    </ProblemCard>
  );
};

export default EarlierShiftCard;
