import {useDependencies} from '../utils/dependenciesContext';
import PickerModal, {type PickerModalProps} from './PickerModal';

/** Every time is a wall-clock `HH:mm` string. */
const TimePickerModal = (modalProps: PickerModalProps) => {
  const {TimePicker} = useDependencies().views;
  return (
    <PickerModal
      {...modalProps}
      renderPicker={pickerProps => <TimePicker {...pickerProps} />}
    />
  );
};

export default TimePickerModal;
