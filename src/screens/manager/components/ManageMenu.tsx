import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import type {Board, Membership, Shop} from '../../../api/generatedApi';
import {IconTile, ListCard, ListRow} from '../../../components/ui';
import {joinDetails} from '../../../utils/text';
import {useFormatBreakRule} from '../useFormatBreakRule';

interface Props {
  shop: Shop;
  board: Board | null;
  staff: Membership[] | undefined;
}

const ManageMenu = ({shop, board, staff = []}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatDuration = useFormatBreakRule();
  const serviceCount = board?.services.filter(({archived}) => !archived).length;
  const staffCount = staff.filter(({status}) => status === 'active').length;
  const inviteCount = staff.filter(({status}) => status === 'invited').length;
  const overdueShiftCount = board?.rotation.filter(
    entry => entry.clockInDate < board.businessDate,
  ).length;

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Palette} />}
          title={t('manage.services.title')}
          detail={joinDetails(
            serviceCount === 0 && t('manage.menu.noServices'),
            !!serviceCount &&
              t('manage.menu.serviceCount', {count: serviceCount}),
          )}
          onPress={() => navigation.navigate('Services')}
        />
        <ListRow
          leading={<IconTile icon={Users} />}
          title={t('manage.staff.title')}
          detail={joinDetails(
            staffCount > 0 && t('manage.menu.staffCount', {count: staffCount}),
            inviteCount > 0 &&
              t('manage.menu.inviteCount', {count: inviteCount}),
          )}
          onPress={() => navigation.navigate('Staff')}
        />
        <ListRow
          leading={
            <IconTile
              icon={CalendarClock}
              tone={overdueShiftCount ? 'warning' : 'brand'}
            />
          }
          title={t('timesheets.title')}
          detail={
            overdueShiftCount
              ? t('manage.menu.overdueShifts', {count: overdueShiftCount})
              : t('manage.menu.timesheetsDetail')
          }
          onPress={() => navigation.navigate('Timesheets')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Scale} />}
          title={t('desk.rules.title')}
          detail={t(
            shop.requestCountsAsTurn
              ? 'manage.menu.requestsCount'
              : 'manage.menu.requestsAreFree',
          )}
          onPress={() => navigation.navigate('TurnRules')}
        />
        <ListRow
          leading={<IconTile icon={MapPin} />}
          title={t('manage.shop.title')}
          detail={t('manage.menu.shopDetail', {
            radiusM: shop.radiusM,
            duration: formatDuration(shop.breakAfterMin),
          })}
          onPress={() => navigation.navigate('ShopSetup')}
        />
      </ListCard>
    </>
  );
};

export default ManageMenu;
