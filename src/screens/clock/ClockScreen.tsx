import {useTranslation} from 'react-i18next';
import {useGetCurrentShiftQuery} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {ScreenLayout, Skeleton} from '../../components/ui';
import {useBoardQuery} from '../../hooks/useBoardQuery';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {selectOwnEntry} from '../../redux/board/selectors';
import {selectShop} from '../../redux/session/selectors';
import {useAppSelector} from '../../redux/store';
import LiveHeader from '../shared/live/LiveHeader';
import ClockInPanel from './components/ClockInPanel';
import OpenShiftPanel from './components/OpenShiftPanel';
import {findOpenShift} from './openShift';

/** The board decides the state, so the screen works offline. The shift query adds the details. */
const ClockScreen = () => {
  const {t} = useTranslation();
  const shop = useAppSelector(selectShop);
  const entry = useAppSelector(selectOwnEntry);
  const boardQuery = useBoardQuery();
  const shiftQuery = useLiveQuery(useGetCurrentShiftQuery());
  const current = shiftQuery.currentData;

  return (
    <ScreenLayout
      header={
        <LiveHeader eyebrow={shop?.name} title={t('common.tabs.Clock')} />
      }
      onRefresh={() =>
        Promise.all([boardQuery.refetch(), shiftQuery.refetch()])
      }>
      <QueryView
        query={boardQuery}
        skeleton={<Skeleton hasBanner rowCount={3} />}>
        {({businessDate}) =>
          entry ? (
            <OpenShiftPanel
              entry={entry}
              businessDate={businessDate}
              query={{
                ...shiftQuery,
                currentData: findOpenShift(shiftQuery, entry),
              }}
            />
          ) : (
            <ClockInPanel
              workedTodayMin={
                current?.date === businessDate && !current.shift
                  ? current.earlierWorkedMin
                  : 0
              }
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
};

export default ClockScreen;
