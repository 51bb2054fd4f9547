import {useTranslation} from 'react-i18next';
import {
  type TurnRecord,
  useReassignTurnMutation,
} from '../../../api/generatedApi';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRunAction} from '../../../hooks/useRunAction';
import {selectBoard, selectTurnRecord} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import TechnicianPickerSheet from '../assignment/TechnicianPickerSheet';
import {
  type CorrectionSheetProps,
  getReassignCandidates,
} from './turnCorrections';

const ReassignSheet = ({
  turn,
  isVisible,
  onCorrected,
  onClose,
}: CorrectionSheetProps) => {
  const {t} = useTranslation();
  const {formatTurns} = useFormatters();
  const {getService, getShortName} = useBoardLookups();
  const runAction = useRunAction();
  const [reassignTurn] = useReassignTurnMutation();
  const board = useAppSelector(selectBoard);
  const previousCredit =
    useAppSelector(
      state => selectTurnRecord(state, turn.membershipId)?.turnCredit,
    ) ?? 0;
  const previousName = getShortName(turn.membershipId);

  function getNote({membershipId, turnCredit}: TurnRecord) {
    if (turn.endedAt) {
      return t('desk.correct.reassign.counts', {
        previousName,
        previousTurns: formatTurns(previousCredit - turn.credit),
        name: getShortName(membershipId),
        turns: formatTurns(turnCredit + turn.credit),
      });
    }
    return turn.source === 'customer_request'
      ? t('desk.waitlist.notRequested', {name: previousName})
      : undefined;
  }

  async function handleConfirm(membershipId: string) {
    const name = getShortName(membershipId);
    const isSuccess = await runAction(
      reassignTurn({id: turn.id, reassignTurnRequest: {membershipId}}),
      t('desk.correct.reassign.done', {name}),
      {
        NOT_CLOCKED_IN: t('desk.correct.reassign.noShift', {name}),
        TECHNICIAN_UNAVAILABLE: t('assign.noLongerAvailable', {name}),
      },
    );
    if (isSuccess) {
      onCorrected();
    }
    return isSuccess;
  }

  return (
    <TechnicianPickerSheet
      isVisible={isVisible}
      title={t('desk.correct.reassign.title', {
        service: getService(turn.serviceId).name,
        name: previousName,
      })}
      candidates={board ? getReassignCandidates(board, turn) : []}
      emptyMessage={t(
        turn.endedAt ? 'desk.picker.nobodyWorked' : 'desk.picker.nobodyFree',
      )}
      serviceId={turn.serviceId}
      getConfirmLabel={name => t('desk.correct.reassign.confirm', {name})}
      getNote={getNote}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default ReassignSheet;
