import {useDependencies} from '../utils/dependenciesContext';
import PickerModal, {type PickerModalProps} from './PickerModal';

interface Props extends PickerModalProps {
  minimumDate: string;
  maximumDate: string;
}

/** Every date is a `YYYY-MM-DD` string. */
const DatePickerModal = ({minimumDate, maximumDate, ...modalProps}: Props) => {
  const {DatePicker} = useDependencies().views;
  return (
    <PickerModal
      {...modalProps}
      renderPicker={pickerProps => (
        <DatePicker
          {...pickerProps}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
        />
      )}
    />
  );
};

export default DatePickerModal;
