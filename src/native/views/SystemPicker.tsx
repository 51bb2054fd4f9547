import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useEffect, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {colors} from '../../theme/colors';

const IOS_DISPLAYS = {date: 'inline', time: 'spinner'} as const;

interface Props {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Applies on iOS. The Android dialog follows the phone's language. */
  locale: string;
  onChange(value: Date): void;
  onDismiss(): void;
}

export default function SystemPicker({
  onChange,
  onDismiss,
  ...pickerProps
}: Props) {
  // The Android dialog resets its selection whenever a callback's identity changes.
  const callbacks = useRef({onChange, onDismiss});
  useEffect(() => {
    callbacks.current = {onChange, onDismiss};
  });
  const handleValueChange = useCallback(
    (_event: unknown, value: Date) => callbacks.current.onChange(value),
    [],
  );
  const handleDismiss = useCallback(() => callbacks.current.onDismiss(), []);

  return (
    <DateTimePicker
      {...pickerProps}
      display={
        Platform.OS === 'ios' ? IOS_DISPLAYS[pickerProps.mode] : 'default'
      }
      accentColor={colors.primary}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
