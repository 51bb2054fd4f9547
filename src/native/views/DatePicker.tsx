import type {DatePickerProps} from '../../types/views';
import {formatPickerDate, parsePickerDate} from './pickerValues';
import SystemPicker from './SystemPicker';

export default function DatePicker({
  value,
  minimumDate,
  maximumDate,
  locale,
  onChange,
  onDismiss,
}: DatePickerProps) {
  return (
    <SystemPicker
      mode="date"
      value={parsePickerDate(value)}
      minimumDate={parsePickerDate(minimumDate)}
      maximumDate={parsePickerDate(maximumDate)}
      locale={locale}
      onChange={selectedValue => onChange(formatPickerDate(selectedValue))}
      onDismiss={onDismiss}
    />
  );
}
