import {useTranslation} from 'react-i18next';
import {useDependencies} from '../utils/dependenciesContext';
import PickerModal, {type PickerModalProps} from './PickerModal';

/** Every time is a wall-clock `HH:mm` string. */
const TimePickerModal = ({title, ...modalProps}: PickerModalProps) => {
  const {t} = useTranslation();
  const {TimePicker} = useDependencies().views;
  return (
    <PickerModal
      {...modalProps}
      title={title ?? t('today.chooseTime')}
      renderPicker={pickerProps => <TimePicker {...pickerProps} />}
    />
  );
};

export default TimePickerModal;
