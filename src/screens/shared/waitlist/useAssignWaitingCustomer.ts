import {useTranslation} from 'react-i18next';
import {useAssignWaitlistEntryMutation} from '../../../api/generatedApi';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useRunAction} from '../../../hooks/useRunAction';

export function useAssignWaitingCustomer() {
  const {t} = useTranslation();
  const {getShortName} = useBoardLookups();
  const runAction = useRunAction();
  const [assignEntry, {isLoading}] = useAssignWaitlistEntryMutation();

  function assignCustomer(entryId: string, membershipId: string) {
    const name = getShortName(membershipId);
    return runAction(
      assignEntry({id: entryId, assignWaitlistEntryRequest: {membershipId}}),
      t('assign.assigned', {name}),
      {TECHNICIAN_UNAVAILABLE: t('assign.noLongerAvailable', {name})},
    );
  }

  return {assignCustomer, isAssigning: isLoading};
}
