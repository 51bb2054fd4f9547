import {StyleSheet, View} from 'react-native';
import {radii, tones} from '../../theme';
import {getInitials} from '../../utils/names';
import AppText from './AppText';

const SIZE = 36;

interface Props {
  name: string;
  isHighlighted?: boolean;
}

const Avatar = ({name, isHighlighted = false}: Props) => {
  const {text, fill} = isHighlighted ? tones.solid : tones.neutral;
  return (
    <View aria-hidden style={[styles.circle, {backgroundColor: fill}]}>
      <AppText variant="label" color={text} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default Avatar;
