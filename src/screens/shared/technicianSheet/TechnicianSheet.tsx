import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, ModalSheet, useSheetState} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  selectBoard,
  selectRotationEntry,
  selectTurnRecord,
} from '../../../redux/board/selectors';
import {selectIsManager} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {spacing} from '../../../theme';
import {isAvailable} from '../../../utils/rotation';
import {joinDetails} from '../../../utils/text';
import FinishedTurnSheet from '../corrections/FinishedTurnSheet';
import type {RecordedTurn} from '../corrections/turnCorrections';
import RotationChip from '../rotation/RotationChip';
import {useCarryOverLabel} from '../rotation/useCarryOverLabel';
import ClockOutModal from './ClockOutModal';
import DeskActions from './DeskActions';
import MoveButtons from './MoveButtons';
import PositionExplanation from './PositionExplanation';
import TurnLedger from './TurnLedger';

interface Props {
  membershipId: string | undefined;
  isVisible: boolean;
  onClose: () => void;
}

/** One technician's position, the reasons for it, and the turns that make up her count. */
const TechnicianSheet = ({membershipId, isVisible, onClose}: Props) => {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const isManager = useAppSelector(selectIsManager);
  const board = useAppSelector(selectBoard);
  const rotation = board?.rotation ?? [];
  const record = useAppSelector(state => selectTurnRecord(state, membershipId));
  const entry = useAppSelector(state =>
    selectRotationEntry(state, membershipId),
  );
  const finishedTurnSheet = useSheetState<RecordedTurn>();
  const clockOutPrompt = useSheetState<string>();
  const carryOverLabel = useCarryOverLabel(entry);
  const availableCount = rotation.filter(isAvailable).length;
  const canMove =
    isManager && entry && isAvailable(entry) && availableCount > 1;

  return (
    <>
      <ModalSheet
        isVisible={isVisible && record !== undefined}
        title={record?.displayName ?? ''}
        onClose={onClose}
        footer={
          canMove && (
            <MoveButtons entry={entry} availableCount={availableCount} />
          )
        }>
        <View style={styles.summary}>
          <RotationChip entry={entry} />
          {entry && (
            <AppText variant="secondary">
              {joinDetails(
                t('board.rotation.position', {position: entry.position}),
                carryOverLabel ??
                  t('board.why.clockedIn', {time: formatTime(entry.clockInAt)}),
              )}
            </AppText>
          )}
        </View>
        {isManager && record && (
          <DeskActions
            membershipId={record.membershipId}
            entry={entry}
            onClockOut={clockOutPrompt.open}
            onNavigate={onClose}
          />
        )}
        {entry && <PositionExplanation entry={entry} rotation={rotation} />}
        {board && record && (
          <TurnLedger
            date={board.businessDate}
            record={record}
            onSelectTurn={isManager ? finishedTurnSheet.open : undefined}
          />
        )}
      </ModalSheet>
      {finishedTurnSheet.item && (
        <FinishedTurnSheet
          turn={finishedTurnSheet.item}
          isVisible={finishedTurnSheet.isVisible}
          onClose={finishedTurnSheet.close}
        />
      )}
      {clockOutPrompt.item && (
        <ClockOutModal
          membershipId={clockOutPrompt.item}
          isVisible={clockOutPrompt.isVisible}
          onClockedOut={onClose}
          onClose={clockOutPrompt.close}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});

export default TechnicianSheet;
