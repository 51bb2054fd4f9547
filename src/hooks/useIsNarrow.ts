import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < sizes.narrowWidth;
}
