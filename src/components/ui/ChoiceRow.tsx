import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const MARK_SIZE = 24;

interface Props {
  title: string;
  /** A string, or a text element that updates itself. */
  detail?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One option of a single or multiple choice, inside a `ListCard`. */
const ChoiceRow = ({
  title,
  detail,
  isSelected,
  onPress,
  role = 'radio',
  leading,
  trailing,
}: Props) => (
  <Touchable
    role={role}
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.row, isSelected && role === 'radio' && styles.selectedRow]}>
    {leading}
    <View style={styles.text}>
      <AppText variant="row">{title}</AppText>
      {!!detail && <AppText variant="secondary">{detail}</AppText>}
    </View>
    {trailing}
    <View
      style={[
        styles.mark,
        role === 'checkbox' && styles.squareMark,
        isSelected && styles.selectedMark,
      ]}>
      {isSelected && (
        <Check color={colors.surface} size={sizes.smallIcon} strokeWidth={3} />
      )}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.button,
  },
  selectedRow: {
    borderColor: colors.primaryTintBorder,
    backgroundColor: colors.primaryTint,
  },
  text: {flex: 1},
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radii.round,
  },
  squareMark: {borderRadius: radii.xs},
  selectedMark: {borderColor: colors.primary, backgroundColor: colors.primary},
});

export default ChoiceRow;
