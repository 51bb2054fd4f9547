import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../../components/ui';
import {colors, radii, sizes, spacing} from '../../../theme';

interface Props {
  columnCount: number;
  title: string;
  time: string;
  /** What the cell adds to the row's count. */
  amount: string;
  note?: string;
  color: {hex: string; tint: string; text: string};
  /** An active turn is outlined, because it is not counted yet. */
  isActive?: boolean;
  onPress: () => void;
}

const TurnSheetCell = ({
  columnCount,
  title,
  time,
  amount,
  note,
  color,
  isActive = false,
  onPress,
}: Props) => (
  // Rounded down, so that `columnCount` widths never exceed the row.
  <View
    style={[styles.slot, {width: `${Math.floor(1000 / columnCount) / 10}%`}]}>
    <Touchable
      testID="turn-sheet-cell"
      onPress={onPress}
      style={[
        styles.cell,
        isActive
          ? [styles.activeCell, {borderColor: color.hex}]
          : {backgroundColor: color.tint},
      ]}>
      <View style={[styles.bar, {backgroundColor: color.hex}]} />
      <View style={styles.text}>
        <AppText variant="chip" color={color.text} numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.line}>
          <AppText variant="caption" color={color.text}>
            {time}
          </AppText>
          <AppText variant="label" color={color.text}>
            {amount}
          </AppText>
        </View>
        {!!note && (
          <AppText variant="caption" color={color.text} numberOfLines={1}>
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  </View>
);

const styles = StyleSheet.create({
  slot: {padding: spacing.xxs},
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: sizes.input,
    overflow: 'hidden',
    borderRadius: radii.sm,
  },
  activeCell: {
    borderWidth: 1.5,
    borderLeftWidth: 0,
    backgroundColor: colors.surface,
  },
  bar: {width: spacing.xs},
  text: {
    flex: 1,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.sm,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});

export default TurnSheetCell;
