import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selectedSegment]}>
          <AppText
            variant="label"
            color={isSelected ? colors.primary : colors.textSecondary}
            isCentered>
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  selectedSegment: {backgroundColor: colors.surface, boxShadow: shadows.card},
});

export default SegmentedControl;
