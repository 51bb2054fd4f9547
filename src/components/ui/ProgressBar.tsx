import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';

interface Props {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color: string;
  trackColor?: string;
}

/** Decorative: the text beside it states the same value. */
const ProgressBar = ({fraction, color, trackColor = colors.track}: Props) => {
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={[styles.track, {backgroundColor: trackColor}]}>
      <View
        style={[styles.fill, {width: `${percent}%`, backgroundColor: color}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 5, borderRadius: radii.round},
  fill: {height: '100%', borderRadius: radii.round},
});

export default ProgressBar;
