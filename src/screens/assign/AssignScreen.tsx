import {useTranslation} from 'react-i18next';
import {ScreenHeader, ScreenLayout} from '../../components/ui';
import {selectBoard} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import NoServicesMessage from '../shared/assignment/NoServicesMessage';
import ConnectionBanner from '../shared/live/ConnectionBanner';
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
      <NoServicesMessage />
    </ScreenLayout>
  );
};

export default AssignScreen;
