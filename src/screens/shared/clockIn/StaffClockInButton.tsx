import {useNavigation} from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components/ui';
import {selectIsManager} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';

/** Opens the off-duty list. Renders nothing for a technician. */
const StaffClockInButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  return (
    isManager && (
      <ActionButton
        variant="text"
        size="small"
        icon={UserCheck}
        label={t('desk.clockIn.title')}
        onPress={() => navigation.navigate('StaffClockIn')}
      />
    )
  );
};

export default StaffClockInButton;
