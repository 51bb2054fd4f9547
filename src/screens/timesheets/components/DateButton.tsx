import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import DatePickerModal from '../../../components/DatePickerModal';
import {useFormatters} from '../../../hooks/useFormatters';
import {MIN_DATE} from '../dateRange';
import {useShopCalendar} from '../useShopCalendar';
import PickerButton from './PickerButton';

interface Props {
  label: string;
  date: string;
  error?: string;
  onChange: (date: string) => void;
}

/** Picks a date up to the shop's current one. */
const DateButton = ({label, date, error, onChange}: Props) => {
  const {formatDate} = useFormatters();
  const today = useShopCalendar().getToday();
  const [isPicking, setIsPicking] = useState(false);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);

  return (
    <>
      <PickerButton
        icon={Calendar}
        label={label}
        text={formatDate(date, isThisYear ? 'short' : 'withYear')}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      <DatePickerModal
        isVisible={isPicking}
        title={label}
        value={date}
        minimumDate={MIN_DATE}
        maximumDate={today}
        onChange={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
};

export default DateButton;
