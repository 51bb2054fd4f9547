import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface Props {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** Steps to the adjacent multiple of `step`, within the limits. */
const Stepper = ({
  label,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onChange,
}: Props) => {
  const {t} = useTranslation();
  const lowerValue = Math.max(minimum, (Math.ceil(value / step) - 1) * step);
  const higherValue = Math.min(maximum, (Math.floor(value / step) + 1) * step);

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.control}>
        <IconButton
          icon={Minus}
          variant="muted"
          label={t('common.decrease', {label})}
          isDisabled={value <= minimum}
          onPress={() => onChange(lowerValue)}
        />
        <AppText variant="row" aria-live="polite" isCentered isNumeric>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon={Plus}
          variant="muted"
          label={t('common.increase', {label})}
          isDisabled={value >= maximum}
          onPress={() => onChange(higherValue)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});

export default Stepper;
