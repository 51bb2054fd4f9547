import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useClockInStaffMutation} from '../../../api/generatedApi';
import {useShowToast} from '../../../components/ui';
import {
  type LocationProblem,
  useLocationFix,
} from '../../../hooks/useLocationFix';
import {selectBoard, selectOwnEntry} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';

/** Clocks another member in. It sends the manager's own fix unless she clocked in today. */
export function useStaffClockIn() {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const readFix = useLocationFix();
  const [clockInStaff, {error, reset}] = useClockInStaffMutation();
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const isFixRequired = useAppSelector(
    state =>
      selectOwnEntry(state)?.clockInDate !== selectBoard(state)?.businessDate,
  );

  async function clockIn(membershipId: string, name: string): Promise<void> {
    reset();
    setProblem(null);
    const location = isFixRequired ? await readFix() : undefined;
    if (location?.problem) {
      setProblem(location.problem);
      return;
    }
    const {data: shift} = await clockInStaff({
      id: membershipId,
      staffClockInRequest: {fix: location?.fix},
    });
    if (shift) {
      showToast({kind: 'success', text: t('desk.staff.clockedIn', {name})});
    }
  }

  return {
    clockIn,
    isFixRequired,
    problemProps: {problem, error, onRecheck: setProblem},
  };
}
