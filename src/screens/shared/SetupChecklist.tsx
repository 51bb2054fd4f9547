import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {useListStaffQuery} from '../../api/generatedApi';
import {IconTile, ListCard, ListRow, Section} from '../../components/ui';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {selectBoard, selectTurnRecords} from '../../redux/board/selectors';
import {selectIsManager} from '../../redux/session/selectors';
import {useAppSelector} from '../../redux/store';

const STEPS = [
  {name: 'shop', icon: MapPin, route: 'ShopSetup'},
  {name: 'services', icon: Palette, route: 'Services'},
  {name: 'staff', icon: UserPlus, route: 'AddStaff'},
] as const;

/** Undefined while unknown. The board omits invitees, so only a shop with one member needs the request. */
function useHasOtherStaff(): boolean | undefined {
  const isManager = useAppSelector(selectIsManager);
  const memberCount = useAppSelector(selectTurnRecords).length;
  const {data: staff} = useLiveQuery(
    useListStaffQuery(undefined, {skip: !isManager || memberCount !== 1}),
  );
  return memberCount > 1 || (staff && staff.length > 1);
}

/** A new manager's first steps. Renders nothing once they are done. */
const SetupChecklist = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const hasServices = useAppSelector(state =>
    selectBoard(state)?.services.some(service => !service.archived),
  );
  const isDone = {shop: true, services: hasServices, staff: useHasOtherStaff()};

  if (!isManager || !Object.values(isDone).includes(false)) {
    return null;
  }
  return (
    <Section
      title={t('manage.checklist.title')}
      detail={t('manage.checklist.progress', {
        doneCount: STEPS.filter(({name}) => isDone[name]).length,
        stepCount: STEPS.length,
      })}>
      <ListCard>
        {STEPS.map(({name, icon, route}) =>
          isDone[name] ? (
            <ListRow
              key={name}
              leading={<IconTile icon={Check} tone="success" />}
              title={t(`manage.checklist.${name}.title`)}
              detail={t('manage.checklist.done')}
            />
          ) : (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone="solid" />}
              title={t(`manage.checklist.${name}.title`)}
              detail={t(`manage.checklist.${name}.detail`)}
              onPress={() => navigation.navigate(route)}
            />
          ),
        )}
      </ListCard>
    </Section>
  );
};

export default SetupChecklist;
