import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RotationEntry} from '../../../api/generatedApi';
import {AppText, Avatar, Touchable} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {selectMembershipId} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {colors, radii, sizes, spacing, tones} from '../../../theme';
import {getDisplayStatus, isAvailable} from '../../../utils/rotation';
import RotationChip from '../../shared/rotation/RotationChip';
import {useCarryOverLabel} from '../../shared/rotation/useCarryOverLabel';
import TurnMarks from './TurnMarks';

interface Props {
  entry: RotationEntry;
  hasDragHandle: boolean;
  onPress: () => void;
}

const RotationRow = ({entry, hasDragHandle, onPress}: Props) => {
  const {t} = useTranslation();
  const {formatTurns} = useFormatters();
  const {getService} = useBoardLookups();
  const isNarrow = useIsNarrow();
  const isOwn = useAppSelector(selectMembershipId) === entry.membershipId;
  const carryOverLabel = useCarryOverLabel(entry);
  const turnsLabel = formatTurns(entry.turnCredit);

  const spokenLabel = [
    t('board.rotation.position', {position: entry.position}),
    entry.displayName,
    isOwn && t('board.rotation.youLabel'),
    turnsLabel,
    t(`common.status.${getDisplayStatus(entry)}`),
    carryOverLabel,
    ...entry.finishedTurns.map(turn => getService(turn.serviceId).name),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      testID="rotation-row"
      aria-label={spokenLabel}
      onPress={onPress}
      style={[
        styles.row,
        isOwn && styles.ownRow,
        hasDragHandle && styles.draggableRow,
      ]}>
      <AppText
        variant="section"
        color={isAvailable(entry) ? colors.text : colors.textSecondary}
        isCentered
        isNumeric
        style={styles.position}>
        {entry.position}
      </AppText>
      {!isNarrow && <Avatar name={entry.displayName} isHighlighted={isOwn} />}
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="row" numberOfLines={1}>
            {entry.displayName}
          </AppText>
          {isOwn && (
            <AppText variant="row" color={colors.primary} style={styles.fixed}>
              · {t('board.you')}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" style={styles.fixed}>
            {turnsLabel}
          </AppText>
          <TurnMarks turns={entry.finishedTurns} />
        </View>
        {carryOverLabel && (
          <AppText variant="caption" color={tones.warning.text}>
            {carryOverLabel}
          </AppText>
        )}
      </View>
      <RotationChip entry={entry} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    minHeight: sizes.row,
    paddingLeft: spacing.sm,
    paddingRight: spacing.sm + spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.button,
  },
  ownRow: {
    borderColor: colors.primaryTintBorder,
    backgroundColor: colors.primaryTint,
  },
  draggableRow: {paddingRight: sizes.touchTarget - spacing.xs},
  position: {flexShrink: 0, minWidth: spacing.xxl},
  text: {flex: 1, gap: spacing.xxs},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  fixed: {flexShrink: 0},
});

export default RotationRow;
