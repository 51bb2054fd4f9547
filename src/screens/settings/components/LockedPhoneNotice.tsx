import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/ui';
import {useDependencies} from '../../../utils/dependenciesContext';

/** States what a locked phone receives on this platform. */
const LockedPhoneNotice = () => {
  const {t} = useTranslation();
  const {platform} = useDependencies().device;
  return (
    <Notice
      tone="neutral"
      icon={Smartphone}
      message={t(`notifications.lockedPhone.${platform}`)}
    />
  );
};

export default LockedPhoneNotice;
