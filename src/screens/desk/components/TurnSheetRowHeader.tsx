import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatCredit} from '../../../i18n/formatters';
import {colors, sizes, spacing, tones} from '../../../theme';
import {getDisplayStatus} from '../../../utils/rotation';
import RotationChip from '../../shared/rotation/RotationChip';
import {useCarryOverLabel} from '../../shared/rotation/useCarryOverLabel';
import {NAME_COLUMN_WIDTH, type SheetRow} from '../turnSheet';

interface Props {
  row: SheetRow;
  isInline: boolean;
  onPress: () => void;
}

const TurnSheetRowHeader = ({
  row: {record, entry},
  isInline,
  onPress,
}: Props) => {
  const {t} = useTranslation();
  const {formatTurns} = useFormatters();
  const carryOverLabel = useCarryOverLabel(entry);
  const spokenLabel = [
    entry && t('board.rotation.position', {position: entry.position}),
    record.displayName,
    formatTurns(record.turnCredit),
    t(`common.status.${getDisplayStatus(entry)}`),
    carryOverLabel,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.header, isInline && styles.inlineHeader]}>
      <AppText
        variant="row"
        color={
          entry?.status === 'available' ? colors.text : colors.textSecondary
        }
        isCentered
        isNumeric
        style={styles.position}>
        {entry?.position}
      </AppText>
      <View
        style={[
          styles.name,
          isInline ? styles.stackedName : styles.wrappingName,
        ]}>
        <AppText variant="row" numberOfLines={1} style={styles.displayName}>
          {record.displayName}
        </AppText>
        <RotationChip entry={entry} />
        {carryOverLabel && (
          <AppText variant="caption" color={tones.warning.text}>
            {carryOverLabel}
          </AppText>
        )}
      </View>
      <AppText
        variant="heading"
        style={[styles.credit, !isInline && styles.trailingCredit]}>
        {formatCredit(record.turnCredit)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  inlineHeader: {width: NAME_COLUMN_WIDTH},
  position: {flexShrink: 0, minWidth: spacing.xxl},
  name: {flex: 1, columnGap: spacing.sm, rowGap: spacing.xs},
  stackedName: {alignItems: 'flex-start'},
  wrappingName: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  displayName: {maxWidth: '100%'},
  credit: {flexShrink: 0, minWidth: sizes.touchTarget - spacing.xs},
  trailingCredit: {textAlign: 'right'},
});

export default TurnSheetRowHeader;
