import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CreditAdjustment, Turn} from '../../../api/generatedApi';
import {AppText} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatCredit, formatSignedCredit} from '../../../i18n/formatters';
import {myTurnOpened} from '../../../redux/board/slice';
import {
  selectIsManager,
  selectMembershipId,
} from '../../../redux/session/selectors';
import {useAppDispatch, useAppSelector} from '../../../redux/store';
import {colors, getServiceColor, radii, spacing, tones} from '../../../theme';
import type {RecordedTurn} from '../../shared/corrections/turnCorrections';
import {getLedgerLines} from '../../shared/technicianSheet/ledger';
import type {SheetLayout, SheetRow} from '../turnSheet';
import TurnSheetCell from './TurnSheetCell';
import TurnSheetRowHeader from './TurnSheetRowHeader';

const ADJUSTMENT_COLOR = {
  hex: colors.controlBorder,
  tint: tones.neutral.fill,
  text: tones.neutral.text,
};

interface Props {
  row: SheetRow;
  layout: SheetLayout;
  onSelectTechnician: (membershipId: string) => void;
  onSelectTurn: (turn: RecordedTurn) => void;
}

/** The amounts of the filled cells add up to the count in the header. */
const TurnSheetRow = ({
  row,
  layout: {isInline, columnCount},
  onSelectTechnician,
  onSelectTurn,
}: Props) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {getService} = useBoardLookups();
  const dispatch = useAppDispatch();
  const {record, activeTurn} = row;
  const isManager = useAppSelector(selectIsManager);
  const isOwn = useAppSelector(selectMembershipId) === record.membershipId;
  const lines = getLedgerLines(record);
  const selectTechnician = () => onSelectTechnician(record.membershipId);

  function getTurnProps({serviceId, source}: Turn | RecordedTurn) {
    const {name, colorHex} = getService(serviceId);
    return {
      columnCount,
      title: name,
      color: getServiceColor(colorHex),
      note: source === 'walk_in' ? undefined : t(`common.source.${source}`),
    };
  }

  function renderAdjustment({
    id,
    kind,
    amount,
    reason,
    createdAt,
  }: CreditAdjustment) {
    return (
      <TurnSheetCell
        key={id}
        columnCount={columnCount}
        title={t(
          kind === 'manual' ? 'desk.sheet.adjusted' : 'desk.sheet.lateStart',
        )}
        color={ADJUSTMENT_COLOR}
        time={formatTime(createdAt)}
        amount={formatSignedCredit(amount)}
        note={reason}
        onPress={selectTechnician}
      />
    );
  }

  return (
    <View
      testID="turn-sheet-row"
      style={[
        styles.row,
        isInline && styles.inlineRow,
        isOwn && styles.ownRow,
      ]}>
      <TurnSheetRowHeader
        row={row}
        isInline={isInline}
        onPress={selectTechnician}
      />
      <View style={[styles.cells, isInline && styles.inlineCells]}>
        {lines.map(({turn, adjustment}) =>
          turn ? (
            <TurnSheetCell
              key={turn.id}
              {...getTurnProps(turn)}
              time={formatTime(turn.startedAt)}
              amount={formatCredit(turn.credit)}
              onPress={() => onSelectTurn(turn)}
            />
          ) : (
            renderAdjustment(adjustment)
          ),
        )}
        {activeTurn && (
          <TurnSheetCell
            {...getTurnProps(activeTurn)}
            isActive
            time={formatTime(activeTurn.startedAt ?? activeTurn.assignedAt)}
            amount={t('desk.sheet.now')}
            onPress={
              isManager || isOwn
                ? () => dispatch(myTurnOpened(activeTurn.id))
                : selectTechnician
            }
          />
        )}
        {isInline && lines.length === 0 && !activeTurn && (
          <AppText variant="secondary">{t('desk.sheet.noTurns')}</AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    padding: spacing.xs + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.button,
  },
  inlineRow: {flexDirection: 'row', alignItems: 'center'},
  ownRow: {borderColor: colors.primaryTintBorder},
  cells: {flexDirection: 'row', flexWrap: 'wrap'},
  inlineCells: {flex: 1},
});

export default TurnSheetRow;
