import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../../components/ui';
import {colors, radii, sizes, spacing} from '../../../theme';

interface Props {
  label: string;
  options: {value: string; label: string}[];
  value: string;
  onChange: (value: string) => void;
}

/** A single choice among short labels that wrap. */
const ChoiceChips = ({label, options, value, onChange}: Props) => (
  <View style={styles.field}>
    <AppText variant="label">{label}</AppText>
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}>
            <AppText
              variant="label"
              color={isSelected ? colors.surface : colors.text}
              isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.xs + spacing.xxs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
});

export default ChoiceChips;
