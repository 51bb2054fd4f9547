import {useTranslation} from 'react-i18next';
import {useDependencies} from '../utils/dependenciesContext';
import PickerModal, {type PickerModalProps} from './PickerModal';

interface Props extends PickerModalProps {
  minimumDate: string;
  maximumDate: string;
}

/** Every date is a `YYYY-MM-DD` string. */
const DatePickerModal = ({
  title,
  minimumDate,
  maximumDate,
  ...modalProps
}: Props) => {
  const {t} = useTranslation();
  const {DatePicker} = useDependencies().views;
  return (
    <PickerModal
      {...modalProps}
      title={title ?? t('today.chooseDate')}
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
