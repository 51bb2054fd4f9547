import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../../components/ui';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {colors, radii, sizes, spacing} from '../../../theme';

interface Props {
  /** Spoken before the value. */
  label: string;
  text: string;
  icon: LucideIcon;
  isPlaceholder?: boolean;
  error?: string;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
const PickerButton = ({
  label,
  text,
  icon: Icon,
  isPlaceholder = false,
  error,
  onPress,
}: Props) => {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      accessibilityHint={error}
      onPress={onPress}
      style={[styles.button, !!error && styles.invalid]}>
      {!isNarrow && (
        <View>
          <Icon color={colors.placeholder} size={sizes.smallIcon} />
        </View>
      )}
      <AppText
        variant="lead"
        color={isPlaceholder ? colors.primary : colors.text}>
        {text}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.error},
});

export default PickerButton;
