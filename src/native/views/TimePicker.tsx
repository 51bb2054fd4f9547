import type {TimePickerProps} from '../../types/views';
import {formatPickerTime, parsePickerTime} from './pickerValues';
import SystemPicker from './SystemPicker';

export default function TimePicker({
  value,
  locale,
  onChange,
  onDismiss,
}: TimePickerProps) {
  return (
    <SystemPicker
      mode="time"
      value={parsePickerTime(value)}
      locale={locale}
      onChange={selectedValue => onChange(formatPickerTime(selectedValue))}
      onDismiss={onDismiss}
    />
  );
}
