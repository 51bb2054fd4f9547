import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, opacities, radii, shadows, sizes} from '../../theme';
import Touchable from './Touchable';
import {type PressHandler, usePendingPress} from './usePendingPress';

const VARIANTS = {
  surface: {
    color: colors.text,
    style: {backgroundColor: colors.surface, boxShadow: shadows.card},
  },
  primary: {color: colors.surface, style: {backgroundColor: colors.primary}},
  muted: {color: colors.text, style: {backgroundColor: colors.surfaceMuted}},
  plain: {color: colors.textSecondary, style: {}},
};

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

const IconButton = ({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: Props) => {
  const {isPending, handlePress} = usePendingPress(onPress);
  const {color, style} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, style, isDisabled && styles.disabled]}>
      {isPending ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon color={color} size={sizes.icon} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  disabled: {opacity: opacities.disabled},
});

export default IconButton;
