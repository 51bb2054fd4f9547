import {useTranslation} from 'react-i18next';
import {useClockOutStaffMutation} from '../../../api/generatedApi';
import {ConfirmationModal} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useRunAction} from '../../../hooks/useRunAction';

interface Props {
  membershipId: string;
  isVisible: boolean;
  onClockedOut: () => void;
  onClose: () => void;
}

const ClockOutModal = ({
  membershipId,
  isVisible,
  onClockedOut,
  onClose,
}: Props) => {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const [clockOutStaff] = useClockOutStaffMutation();
  const name = useBoardLookups().getShortName(membershipId);

  async function handleConfirm() {
    const isSuccess = await runAction(
      clockOutStaff({id: membershipId}),
      t('desk.staff.clockedOut', {name}),
      {FINISH_TURN_FIRST: t('desk.staff.hasActiveTurn', {name})},
    );
    if (isSuccess) {
      onClockedOut();
    }
  }

  return (
    <ConfirmationModal
      isVisible={isVisible}
      title={t('desk.staff.clockOutTitle', {name})}
      message={t('desk.staff.clockOutMessage', {name})}
      confirmLabel={t('desk.staff.clockOut')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default ClockOutModal;
