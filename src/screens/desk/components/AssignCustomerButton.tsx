import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TurnRecord, WaitlistEntry} from '../../../api/generatedApi';
import {ActionButton} from '../../../components/ui';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {selectBoard} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import {isAvailable} from '../../../utils/rotation';
import TechnicianPickerSheet from '../../shared/assignment/TechnicianPickerSheet';
import {useAssignWaitingCustomer} from '../../shared/waitlist/useAssignWaitingCustomer';

interface Props {
  customer: WaitlistEntry;
  proposedId: string | null | undefined;
  isDisabled: boolean;
  onAssigned: () => void;
}

/** Assigns a waiting customer to any available technician. */
const AssignCustomerButton = ({
  customer,
  proposedId,
  isDisabled,
  onAssigned,
}: Props) => {
  const {t} = useTranslation();
  const {getShortName} = useBoardLookups();
  const {assignCustomer} = useAssignWaitingCustomer();
  const rotation = useAppSelector(selectBoard)?.rotation ?? [];
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const requestedId =
    customer.source === 'customer_request' && customer.requestedMembershipId;

  function getNote({membershipId}: TurnRecord) {
    return requestedId && requestedId !== membershipId
      ? t('desk.waitlist.notRequested', {name: getShortName(requestedId)})
      : undefined;
  }

  async function handleConfirm(membershipId: string) {
    const isSuccess = await assignCustomer(customer.id, membershipId);
    if (isSuccess) {
      onAssigned();
    }
    return isSuccess;
  }

  return (
    <>
      <ActionButton
        label={t('desk.waitlist.assignNow')}
        isDisabled={isDisabled}
        onPress={() => setIsPickerVisible(true)}
      />
      <TechnicianPickerSheet
        isVisible={isPickerVisible}
        title={t('assign.title')}
        candidates={rotation.filter(isAvailable)}
        emptyMessage={t('desk.picker.nobodyFree')}
        proposedId={proposedId}
        serviceId={customer.serviceId}
        getConfirmLabel={name => t('assign.submit', {name})}
        getNote={getNote}
        onConfirm={handleConfirm}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
};

export default AssignCustomerButton;
