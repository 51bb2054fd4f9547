import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type Membership, useListStaffQuery} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {
  ActionButton,
  EmptyMessage,
  IconButton,
  ListCard,
  ScreenLayout,
  Section,
  useSheetState,
} from '../../components/ui';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {ScreenProps} from '../../types/navigation';
import LiveHeader from '../shared/live/LiveHeader';
import InviteCodeSheet from './components/InviteCodeSheet';
import StaffRow from './components/StaffRow';

const STATUSES = ['active', 'invited', 'inactive'] as const;

const StaffScreen = ({navigation, route}: ScreenProps<'Staff'>) => {
  const {t} = useTranslation();
  const query = useLiveQuery(useListStaffQuery());
  const inviteSheet = useSheetState<Membership>();
  const addStaff = () => navigation.navigate('AddStaff');

  const invitee = route.params?.invitee;
  const openInviteSheet = inviteSheet.open;
  useEffect(() => {
    if (invitee) {
      openInviteSheet(invitee);
    }
  }, [invitee, openInviteSheet]);

  function renderSection(status: Membership['status'], staff: Membership[]) {
    const members = staff.filter(member => member.status === status);
    return (
      members.length > 0 && (
        <Section
          key={status}
          title={t(`manage.staff.sections.${status}`)}
          detail={String(members.length)}>
          <ListCard>
            {members.map(member => (
              <StaffRow
                key={member.id}
                member={member}
                onPress={() =>
                  navigation.navigate('StaffMember', {membershipId: member.id})
                }
              />
            ))}
          </ListCard>
        </Section>
      )
    );
  }

  return (
    <ScreenLayout
      header={
        <LiveHeader
          title={t('manage.staff.title')}
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon={UserPlus}
              variant="primary"
              label={t('manage.staff.add')}
              onPress={addStaff}
            />
          }
        />
      }
      onRefresh={query.refetch}>
      <QueryView query={query}>
        {staff => (
          <>
            {STATUSES.map(status => renderSection(status, staff))}
            {staff.length === 1 && (
              <EmptyMessage
                icon={Users}
                title={t('manage.staff.empty.title')}
                message={t('manage.staff.empty.message')}>
                <ActionButton
                  icon={UserPlus}
                  label={t('manage.staff.add')}
                  onPress={addStaff}
                />
              </EmptyMessage>
            )}
          </>
        )}
      </QueryView>
      <InviteCodeSheet
        invitee={inviteSheet.item}
        isVisible={inviteSheet.isVisible}
        onClose={inviteSheet.close}
      />
    </ScreenLayout>
  );
};

export default StaffScreen;
