import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {type Tone, tones} from '../../theme';

const TILE_SIZES = {small: 36, medium: 44, large: 76};

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

const IconTile = ({icon: Icon, tone = 'brand', size = 'small'}: Props) => {
  const length = TILE_SIZES[size];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: length,
          height: length,
          borderRadius: length / 3,
          backgroundColor: tones[tone].fill,
        },
      ]}>
      <Icon color={tones[tone].text} size={length / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
