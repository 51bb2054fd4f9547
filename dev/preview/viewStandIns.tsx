import type {NativeViews} from '../../src/types/dependencies';
import type {
  DatePickerProps,
  GradientProps,
  TimePickerProps,
} from '../../src/types/views';

const Gradient = ({colors}: GradientProps) => {
  const style = {
    background: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  };
  return <div className="gradient" style={style} />;
};

const DatePicker = (props: DatePickerProps) => (
  <input
    type="date"
    aria-label="Date picker"
    className="picker"
    min={props.minimumDate}
    max={props.maximumDate}
    defaultValue={props.value}
    onChange={({target}) =>
      target.value && target.validity.valid && props.onChange(target.value)
    }
  />
);

const TimePicker = ({value, onChange}: TimePickerProps) => (
  <input
    type="time"
    aria-label="Time picker"
    className="picker"
    defaultValue={value}
    onChange={({target}) => target.value && onChange(target.value)}
  />
);

export const viewStandIns: NativeViews = {
  Gradient,
  ZoneMap: null,
  DatePicker,
  TimePicker,
  pickerPresentation: 'inline',
};
