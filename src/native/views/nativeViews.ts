import {Platform} from 'react-native';
import type {NativeViews} from '../../types/dependencies';
import DatePicker from './DatePicker';
import Gradient from './Gradient';
import TimePicker from './TimePicker';
import ZoneMap from './ZoneMap';

export function createNativeViews(googleMapsApiKey?: string): NativeViews {
  const isIos = Platform.OS === 'ios';
  return {
    Gradient,
    // Apple Maps needs no key; Google Maps does not work without one.
    ZoneMap: isIos || googleMapsApiKey ? ZoneMap : null,
    DatePicker,
    TimePicker,
    pickerPresentation: isIos ? 'inline' : 'dialog',
  };
}
