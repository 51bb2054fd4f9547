import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ServiceColor} from '../../../api/generatedApi';
import {AppText, Touchable} from '../../../components/ui';
import {
  colors,
  getServiceColor,
  radii,
  servicePalette,
  sizes,
  spacing,
} from '../../../theme';

const COLUMN_COUNT = 6;
const PALETTE_ROWS = [
  servicePalette.slice(0, COLUMN_COUNT),
  servicePalette.slice(COLUMN_COUNT),
];
const SWATCH_SIZE = 48;

interface Props {
  value: ServiceColor;
  onChange: (colorHex: ServiceColor) => void;
  /** Shown opposite the label. */
  preview: ReactNode;
}

const ColorPicker = ({value, onChange, preview}: Props) => {
  const {t} = useTranslation();
  const label = t('manage.services.color', {
    color: t(`manage.colors.${getServiceColor(value).name}`),
  });

  return (
    <View style={styles.picker}>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {preview}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.picker}>
        {PALETTE_ROWS.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(({name, hex}) => (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`manage.colors.${name}`)}
                aria-checked={hex === value}
                onPress={() => onChange(hex)}
                style={[styles.ring, hex === value && {borderColor: hex}]}>
                <View style={[styles.swatch, {backgroundColor: hex}]}>
                  {hex === value && (
                    <Check
                      color={colors.surface}
                      size={sizes.icon}
                      strokeWidth={3}
                    />
                  )}
                </View>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {gap: spacing.xs},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: spacing.xxl + spacing.sm,
  },
  row: {flexDirection: 'row', justifyContent: 'space-between'},
  ring: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.round,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default ColorPicker;
