import {useNavigation} from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {useTranslation} from 'react-i18next';
import {ActionButton, EmptyMessage} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectOwnEntry} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import type {SelectedDay} from '../useSelectedDay';

interface Props {
  selectedDay: SelectedDay | undefined;
}

const EmptyDay = ({selectedDay}: Props) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const navigation = useNavigation();
  const openShiftDate = useAppSelector(
    state => selectOwnEntry(state)?.clockInDate,
  );
  const commonProps = {icon: CalendarOff, title: t('today.empty.title')};

  if (selectedDay && openShiftDate && openShiftDate < selectedDay.date) {
    const day = formatDate(openShiftDate, 'short');
    return (
      <EmptyMessage
        {...commonProps}
        message={t('today.empty.openShift', {day})}>
        {openShiftDate >= selectedDay.firstDate && (
          <ActionButton
            variant="secondary"
            label={t('today.empty.showDay', {day})}
            onPress={() => selectedDay.select(openShiftDate)}
          />
        )}
      </EmptyMessage>
    );
  }
  if (selectedDay?.daysAgo) {
    return (
      <EmptyMessage {...commonProps} message={t('today.empty.earlierDay')} />
    );
  }
  return (
    <EmptyMessage {...commonProps} message={t('today.empty.currentDay')}>
      <ActionButton
        variant="secondary"
        label={t('board.goToClock')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Clock'})}
      />
    </EmptyMessage>
  );
};

export default EmptyDay;
