import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {opacities} from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and dims while pressed. */
const Touchable = ({role = 'button', style, ...pressableProps}: Props) => (
  <Pressable
    role={role}
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({pressed: {opacity: opacities.pressed}});

export default Touchable;
