import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, type TextVariant, typography} from '../../theme';

/** Large type is already legible; limiting its scale keeps it on one screen. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  timer: 1.3,
  banner: 1.3,
  title: 1.5,
};
const DEFAULT_MAX_SCALE = 2;
const SECONDARY_VARIANTS: TextVariant[] = ['lead', 'secondary', 'caption'];

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Gives digits equal widths, for values that tick or align in columns. */
  isNumeric?: boolean;
}

const AppText = ({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant)
    ? colors.textSecondary
    : colors.text,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: Props) => (
  <Text
    maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_SCALE}
    style={[
      styles.text,
      typography[variant],
      {color},
      isCentered && styles.centered,
      isNumeric && styles.numeric,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
  numeric: {fontVariant: ['tabular-nums']},
});

export default AppText;
