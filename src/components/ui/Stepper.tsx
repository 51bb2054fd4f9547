import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import {useAnnouncement} from './useAnnouncement';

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
  // iOS has no live regions.
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? formatValue(value) : undefined);

  function handleStep(nextValue: number) {
    setHasStepped(true);
    onChange(nextValue);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.control}>
        <IconButton
          icon={Minus}
          variant="muted"
          label={t('common.decrease', {label})}
          isDisabled={value <= minimum}
          onPress={() => handleStep(lowerValue)}
        />
        <AppText variant="row" isCentered isNumeric>
          {formatValue(value)}
        </AppText>
        <IconButton
          icon={Plus}
          variant="muted"
          label={t('common.increase', {label})}
          isDisabled={value >= maximum}
          onPress={() => handleStep(higherValue)}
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
