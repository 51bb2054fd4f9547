import Palette from 'lucide-react-native/icons/palette';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyMessage,
  ScreenHeader,
  ScreenLayout,
} from '../../components/ui';
import {selectBoard} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import ConnectionBanner from '../shared/ConnectionBanner';
import AssignForm from './components/AssignForm';

const AssignScreen = ({navigation, route}: ScreenProps<'Assign'>) => {
  const {t} = useTranslation();
  const board = useAppSelector(selectBoard);
  const header = (
    <>
      <ScreenHeader title={t('assign.title')} onBack={navigation.goBack} />
      <ConnectionBanner />
    </>
  );

  if (board?.services.some(service => !service.archived)) {
    return (
      <AssignForm
        board={board}
        header={header}
        initialMembershipId={route.params?.membershipId}
      />
    );
  }
  return (
    <ScreenLayout header={header}>
      <EmptyMessage
        icon={Palette}
        title={t('assign.noServices.title')}
        message={t('assign.noServices.message')}>
        <ActionButton
          label={t('assign.noServices.action')}
          onPress={() => navigation.navigate('Services')}
        />
      </EmptyMessage>
    </ScreenLayout>
  );
};

export default AssignScreen;
