import {useTranslation} from 'react-i18next';
import {ScreenLayout} from '../../components/ui';
import {selectActiveServices, selectBoard} from '../../redux/board/selectors';
import {useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import NoServicesMessage from '../shared/assignment/NoServicesMessage';
import LiveHeader from '../shared/live/LiveHeader';
import AssignForm from './components/AssignForm';

const AssignScreen = ({navigation, route}: ScreenProps<'Assign'>) => {
  const {t} = useTranslation();
  const board = useAppSelector(selectBoard);
  const hasServices = useAppSelector(selectActiveServices).length > 0;
  const header = (
    <LiveHeader title={t('assign.title')} onBack={navigation.goBack} />
  );

  if (board && hasServices) {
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
