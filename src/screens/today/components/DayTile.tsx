import {StyleSheet} from 'react-native';
import {AppText, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {colors, radii, sizes, spacing} from '../../../theme';

interface Props {
  date: string;
  isSelected: boolean;
  onPress: () => void;
}

const DayTile = ({date, isSelected, onPress}: Props) => {
  const {formatDate} = useFormatters();
  const label = formatDate(date, 'long');
  const weekday = formatDate(date, 'weekday');

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}>
      <AppText
        variant="caption"
        color={isSelected ? colors.surface : colors.textSecondary}>
        {weekday}
      </AppText>
      <AppText
        variant="section"
        color={isSelected ? colors.surface : colors.text}>
        {Number(date.slice(-2))}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget + spacing.xxs,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  selectedTile: {backgroundColor: colors.primary},
});

export default DayTile;
