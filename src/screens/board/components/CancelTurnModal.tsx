import {useTranslation} from 'react-i18next';
import {type Turn, useCancelTurnMutation} from '../../../api/generatedApi';
import {ConfirmationModal} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useRunAction} from '../../../hooks/useRunAction';

interface Props {
  turn: Turn;
  isVisible: boolean;
  onCancelled: () => void;
  onClose: () => void;
}

const CancelTurnModal = ({turn, isVisible, onCancelled, onClose}: Props) => {
  const {t} = useTranslation();
  const {getService, getShortName} = useBoardLookups();
  const runAction = useRunAction();
  const [cancelTurn] = useCancelTurnMutation();
  const name = getShortName(turn.membershipId);
  const service = getService(turn.serviceId).name;

  async function handleConfirm() {
    if (await runAction(cancelTurn({id: turn.id}), t('board.turn.cancelled'))) {
      onCancelled();
    }
  }

  return (
    <ConfirmationModal
      isVisible={isVisible}
      title={t('board.turn.cancelTitle', {name, service})}
      message={t('board.turn.cancelMessage', {name})}
      confirmLabel={t('board.turn.cancel')}
      dismissLabel={t('board.turn.keep')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default CancelTurnModal;
