import type {LucideIcon} from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import {
  colors,
  inputTypography,
  placeholderTypography,
  radii,
  sizes,
  spacing,
} from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import {useAnnouncement} from './useAnnouncement';

/** iOS draws the caret in this colour and lightens it for a selection; Android draws the selection in it. */
const SELECTION_COLOR =
  Platform.OS === 'ios' ? colors.primary : colors.primaryTintBorder;

export interface LabeledInputProps extends TextInputProps {
  label: string;
  /** Shown under the field; `error` replaces it. */
  hint?: string;
  error?: string;
  /** Shown opposite the label, such as a character count. */
  detail?: string;
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

const LabeledInput = ({
  label,
  hint,
  error,
  detail,
  icon: Icon,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: LabeledInputProps) => {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {!!detail && (
          <AppText variant="secondary" isNumeric style={styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          !!error && styles.invalidFrame,
        ]}>
        {Icon && (
          <View style={styles.icon}>
            <Icon color={colors.placeholder} size={sizes.icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          selectionColor={SELECTION_COLOR}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !inputProps.value && placeholderTypography,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {!!error && (
        <AppText role="alert" variant="secondary" color={colors.error}>
          {error}
        </AppText>
      )}
      {!error && !!hint && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.xs + spacing.xxs},
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  detail: {flexShrink: 0},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedFrame: {borderColor: colors.primary},
  invalidFrame: {borderColor: colors.error},
  icon: {marginLeft: spacing.md + spacing.xxs, marginRight: -spacing.xs},
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: {minHeight: sizes.input * 1.5, textAlignVertical: 'top'},
});

export default LabeledInput;
