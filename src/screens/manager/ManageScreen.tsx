import {useTranslation} from 'react-i18next';
import {useListStaffQuery} from '../../api/generatedApi';
import {ScreenLayout} from '../../components/ui';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {selectBoard} from '../../redux/board/selectors';
import {refreshBoard} from '../../redux/board/thunks';
import {selectShop} from '../../redux/session/selectors';
import {refreshAccount} from '../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import LiveHeader from '../shared/live/LiveHeader';
import SetupChecklist from '../shared/SetupChecklist';
import ManageMenu from './components/ManageMenu';
import ShopOverviewCard from './components/ShopOverviewCard';

const ManageScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const shop = useAppSelector(selectShop);
  const board = useAppSelector(selectBoard);
  const staffQuery = useLiveQuery(useListStaffQuery());

  const refresh = () =>
    Promise.all([
      dispatch(refreshAccount()),
      dispatch(refreshBoard()),
      staffQuery.refetch(),
    ]);

  return (
    <ScreenLayout
      header={<LiveHeader title={t('common.tabs.Manage')} />}
      onRefresh={refresh}>
      {shop && <ShopOverviewCard shop={shop} board={board} />}
      <SetupChecklist />
      {shop && <ManageMenu shop={shop} board={board} staff={staffQuery.data} />}
    </ScreenLayout>
  );
};

export default ManageScreen;
