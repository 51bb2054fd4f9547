import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import DatePickerModal from '../../../components/DatePickerModal';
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
  const {formatDay, getToday} = useShopCalendar();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerButton
        icon={Calendar}
        label={label}
        text={formatDay(date)}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      <DatePickerModal
        isVisible={isPicking}
        title={label}
        value={date}
        minimumDate={MIN_DATE}
        maximumDate={getToday()}
        onChange={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
};

export default DateButton;
