import {useTranslation} from 'react-i18next';
import {useReopenTurnMutation} from '../../../api/generatedApi';
import {ConfirmationModal} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useRunAction} from '../../../hooks/useRunAction';
import {selectRotationEntry} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {type CorrectionSheetProps, isOnBreakStartedBy} from './turnCorrections';

const UndoFinishModal = ({
  turn,
  isVisible,
  onCorrected,
  onClose,
}: CorrectionSheetProps) => {
  const {t} = useTranslation();
  const {getService, getShortName} = useBoardLookups();
  const runAction = useRunAction();
  const [reopenTurn] = useReopenTurnMutation();
  const isBreakRemoved = useAppSelector(state =>
    isOnBreakStartedBy(turn, selectRotationEntry(state, turn.membershipId)),
  );
  const name = getShortName(turn.membershipId);
  const service = getService(turn.serviceId).name;

  async function handleConfirm() {
    const isSuccess = await runAction(
      reopenTurn({id: turn.id}),
      t('desk.correct.undo.done', {service}),
      {
        NOT_CLOCKED_IN: t('desk.correct.undo.off', {name}),
        TECHNICIAN_UNAVAILABLE: t('assign.noLongerAvailable', {name}),
      },
    );
    if (isSuccess) {
      onCorrected();
    }
  }

  return (
    <ConfirmationModal
      isVisible={isVisible}
      isDestructive={false}
      title={t('desk.correct.undo.title', {name, service})}
      message={t(
        isBreakRemoved
          ? 'desk.correct.undo.breakMessage'
          : 'desk.correct.undo.message',
        {name},
      )}
      confirmLabel={t('desk.correct.undo.action')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default UndoFinishModal;
