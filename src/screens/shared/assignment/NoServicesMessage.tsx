import {useNavigation} from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import {useTranslation} from 'react-i18next';
import {ActionButton, EmptyMessage} from '../../../components/ui';

/** Replaces a form that needs a service while the shop offers none. */
const NoServicesMessage = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyMessage
      icon={Palette}
      title={t('assign.noServices.title')}
      message={t('assign.noServices.message')}>
      <ActionButton
        label={t('assign.noServices.action')}
        onPress={() => navigation.navigate('Services')}
      />
    </EmptyMessage>
  );
};

export default NoServicesMessage;
