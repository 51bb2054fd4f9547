import DateTimePicker from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import MapView from 'react-native-maps';
import DatePicker from '../../src/native/views/DatePicker';
import {createNativeViews} from '../../src/native/views/nativeViews';
import TimePicker from '../../src/native/views/TimePicker';
import ZoneMap from '../../src/native/views/ZoneMap';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

function getPickerProps() {
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

function createDatePicker(onChange = jest.fn()) {
  return (
    <DatePicker
      value="2027-01-05"
      minimumDate="2026-12-27"
      maximumDate="2027-01-09"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

describe('DatePicker', () => {
  test("shows its dates at noon in the phone's zone", () => {
    render(createDatePicker());

    expect(getPickerProps()).toMatchObject({
      value: new Date(2027, 0, 5, 12),
      minimumDate: new Date(2026, 11, 27, 12),
      maximumDate: new Date(2027, 0, 9, 12),
    });
  });

  test('reports January 9 when it is picked at 17:30 in Los Angeles', () => {
    const onChange = jest.fn();
    const selectedValue = Object.assign(new Date('2027-01-10T01:30Z'), {
      getDate: () => 9,
      getHours: () => 17,
    });
    render(createDatePicker(onChange));

    getPickerProps().onValueChange({}, selectedValue);

    expect(onChange).toHaveBeenCalledWith('2027-01-09');
  });

  test("keeps the dialog's callbacks stable across renders", () => {
    render(createDatePicker());
    const {onValueChange, onDismiss} = getPickerProps();

    screen.rerender(createDatePicker());

    expect(getPickerProps().onValueChange).toBe(onValueChange);
    expect(getPickerProps().onDismiss).toBe(onDismiss);
  });

  test('calls the most recent onChange', () => {
    const onChange = jest.fn();
    render(createDatePicker());
    screen.rerender(createDatePicker(onChange));

    getPickerProps().onValueChange({}, new Date(2027, 0, 2, 12));

    expect(onChange).toHaveBeenCalledWith('2027-01-02');
  });
});

test.each(['00:00', '02:30', '09:05', '23:59'])(
  'TimePicker returns %s unchanged',
  time => {
    const onChange = jest.fn();
    render(<TimePicker value={time} onChange={onChange} />);
    const {value, onValueChange} = getPickerProps();

    onValueChange({}, value);

    expect(onChange).toHaveBeenCalledWith(time);
  },
);

test('ZoneMap spans three radii in both directions', () => {
  render(<ZoneMap center={{lat: 60, lng: 10}} radiusM={371} />);

  const {region} = screen.UNSAFE_getByType(MapView).props;
  expect(region.latitudeDelta).toBeCloseTo(0.01, 4);
  expect(region.longitudeDelta).toBeCloseTo(0.02, 4);
});

test.each([
  ['ios', undefined, true],
  ['android', 'maps-key', true],
  ['android', '', false],
  ['android', undefined, false],
])('on %s with the key %p, a map is available: %p', (platform, key, hasMap) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeViews(key).ZoneMap !== null).toBe(hasMap);
});
