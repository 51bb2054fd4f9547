import {useEffect} from 'react';
import {selectOwnEntry} from '../../redux/board/selectors';
import {selectIsKeepAwakeEnabled} from '../../redux/settings/selectors';
import {useAppSelector} from '../../redux/store';
import {useDependencies} from '../../utils/dependenciesContext';

export function useKeepAwakeOnShift(): void {
  const {keepAwake, device} = useDependencies();
  const isActive = useAppSelector(
    state =>
      !!selectOwnEntry(state) &&
      selectIsKeepAwakeEnabled(state, device.platform),
  );

  useEffect(() => {
    if (isActive) {
      return keepAwake.activate('shift');
    }
  }, [isActive, keepAwake]);
}
