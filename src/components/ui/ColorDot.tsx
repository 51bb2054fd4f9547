import {View} from 'react-native';
import {radii} from '../../theme';

interface Props {
  color: string;
  size?: number;
}

const ColorDot = ({color, size = 10}: Props) => (
  <View
    style={{
      width: size,
      height: size,
      borderRadius: radii.round,
      backgroundColor: color,
    }}
  />
);

export default ColorDot;
