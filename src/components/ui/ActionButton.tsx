import type {LucideIcon} from 'lucide-react-native';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {colors, opacities, radii, shadows, sizes, spacing} from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';
import {type PressHandler, usePendingPress} from './usePendingPress';

const VARIANTS = {
  primary: {
    color: colors.surface,
    style: {backgroundColor: colors.primary, boxShadow: shadows.button},
  },
  secondary: {
    color: colors.primary,
    style: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.primaryTintBorder,
    },
  },
  onGradient: {color: colors.primary, style: {backgroundColor: colors.surface}},
  ink: {color: colors.surface, style: {backgroundColor: colors.ink}},
  danger: {color: colors.surface, style: {backgroundColor: colors.error}},
  text: {color: colors.primary, style: {}},
  dangerText: {color: colors.error, style: {}},
};

const HEIGHTS = {
  small: sizes.touchTarget,
  medium: sizes.button,
  large: sizes.largeButton,
};

interface Props {
  label: string;
  /** If it returns a promise, the button shows progress until the promise settles. */
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: LucideIcon;
  /** Shows progress for work that started elsewhere, such as the keyboard's submit key. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const ActionButton = ({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) => {
  const {isPending, handlePress} = usePendingPress(onPress);
  const isBusy = isPending || isLoading;
  const {color, style: variantStyle} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        variantStyle,
        {minHeight: HEIGHTS[size]},
        isDisabled && styles.disabled,
        style,
      ]}>
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && Icon && <Icon color={color} size={sizes.icon} />}
      <AppText
        variant={size === 'small' ? 'row' : 'section'}
        color={color}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  disabled: {opacity: opacities.disabled},
});

export default ActionButton;
