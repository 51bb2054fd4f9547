import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {type Membership, useListStaffQuery} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {EmptyMessage, ScreenLayout} from '../../components/ui';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {ScreenProps} from '../../types/navigation';
import LiveHeader from '../shared/live/LiveHeader';
import AccessSection from './components/AccessSection';
import InviteSection from './components/InviteSection';
import StaffProfile from './components/StaffProfile';
import {canInvite} from './staffRules';

const StaffMemberScreen = ({navigation, route}: ScreenProps<'StaffMember'>) => {
  const {t} = useTranslation();
  const query = useLiveQuery(useListStaffQuery());

  function renderMember(staff: Membership[]) {
    const member = staff.find(({id}) => id === route.params.membershipId);
    if (!member) {
      return (
        <EmptyMessage
          icon={UserX}
          tone="neutral"
          title={t('manage.staff.missing.title')}
          message={t('manage.staff.missing.message')}
        />
      );
    }
    return (
      <>
        <StaffProfile member={member} />
        {canInvite(member) && <InviteSection member={member} />}
        <AccessSection member={member} />
      </>
    );
  }

  return (
    <ScreenLayout
      header={
        <LiveHeader
          title={t('manage.staff.memberTitle')}
          onBack={navigation.goBack}
        />
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>{renderMember}</QueryView>
    </ScreenLayout>
  );
};

export default StaffMemberScreen;
