import {useTranslation} from 'react-i18next';
import {useMoveTechnicianMutation} from '../../../api/generatedApi';
import {useBoardLookups} from '../../../hooks/useBoardLookups';
import {useRunAction} from '../../../hooks/useRunAction';

export function useMoveTechnician() {
  const {t} = useTranslation();
  const {getShortName} = useBoardLookups();
  const runAction = useRunAction();
  const [moveTechnician] = useMoveTechnicianMutation();

  return (membershipId: string, targetPosition: number) =>
    runAction(
      moveTechnician({moveTechnicianRequest: {membershipId, targetPosition}}),
      t('board.rotation.moved', {
        name: getShortName(membershipId),
        position: targetPosition,
      }),
    );
}
