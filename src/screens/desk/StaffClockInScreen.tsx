import UserCheck from 'lucide-react-native/icons/user-check';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {
  type Membership,
  useListStaffQuery,
  useUpdateStaffMutation,
} from '../../api/generatedApi';
import QueryView from '../../components/QueryView';
import {
  ActionButton,
  AppText,
  Avatar,
  EmptyMessage,
  ListCard,
  ListRow,
  ScreenLayout,
} from '../../components/ui';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useRunAction} from '../../hooks/useRunAction';
import {selectBoard} from '../../redux/board/selectors';
import {selectMembershipId} from '../../redux/session/selectors';
import {useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import ClockInProblem from '../shared/clockIn/ClockInProblem';
import {useStaffClockIn} from '../shared/clockIn/useStaffClockIn';
import LiveHeader from '../shared/live/LiveHeader';
import RotationChip from '../shared/rotation/RotationChip';

const StaffClockInScreen = ({navigation}: ScreenProps<'StaffClockIn'>) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const ownId = useAppSelector(selectMembershipId);
  const rotation = useAppSelector(selectBoard)?.rotation ?? [];
  const staffQuery = useLiveQuery(useListStaffQuery());
  const {clockIn, isFixRequired, problemProps} = useStaffClockIn();
  const runAction = useRunAction();
  const [updateStaff] = useUpdateStaffMutation();
  // A row stays after its clock-in, so a second tap cannot reach the next person's button.
  const [hiddenIds] = useState(() => [
    ownId,
    ...rotation.map(entry => entry.membershipId),
  ]);

  // The explanation of a failure is above the list, which can be long.
  const scrollRef = useRef<ScrollView>(null);
  const hasFailed = !!(problemProps.problem ?? problemProps.error);
  useEffect(() => {
    if (hasFailed) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [hasFailed]);

  /** An invitee is activated first; her invite code stays valid. */
  async function clockInMember({id, displayName, status}: Membership) {
    const isActive =
      status === 'active' ||
      (await runAction(
        updateStaff({id, updateStaffRequest: {status: 'active'}}),
      ));
    if (isActive) {
      await clockIn(id, displayName);
    }
  }

  function renderRow(member: Membership) {
    const {id, displayName, hasAccount, inviteCode} = member;
    const entry = rotation.find(({membershipId}) => membershipId === id);
    return (
      <ListRow
        key={id}
        leading={!isNarrow && <Avatar name={displayName} />}
        title={displayName}
        detail={
          hasAccount
            ? undefined
            : t(inviteCode ? 'desk.clockIn.notJoined' : 'manage.staff.noPhone')
        }
        trailing={
          entry ? (
            <RotationChip entry={entry} />
          ) : (
            <ActionButton
              variant="secondary"
              size="small"
              label={t('desk.clockIn.action')}
              accessibilityLabel={t('desk.clockIn.label', {name: displayName})}
              onPress={() => clockInMember(member)}
            />
          )
        }
      />
    );
  }

  function renderStaff(staff: Membership[]) {
    const members = staff
      .filter(
        ({id, status}) => status !== 'inactive' && !hiddenIds.includes(id),
      )
      .sort((a, b) => Number(a.hasAccount) - Number(b.hasAccount));
    const staffLink = (
      <ActionButton
        variant="text"
        label={t('desk.clockIn.openStaff')}
        onPress={() => navigation.navigate('Staff')}
      />
    );
    if (members.length === 0) {
      return (
        <EmptyMessage
          icon={UserCheck}
          title={t('desk.clockIn.emptyTitle')}
          message={t('desk.clockIn.emptyMessage')}>
          {staffLink}
        </EmptyMessage>
      );
    }
    return (
      <>
        <AppText variant="lead">
          {t(
            isFixRequired
              ? 'desk.clockIn.withLocation'
              : 'desk.clockIn.withoutLocation',
          )}
        </AppText>
        <ListCard>{members.map(renderRow)}</ListCard>
        {staffLink}
      </>
    );
  }

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      onRefresh={staffQuery.refetch}
      header={
        <LiveHeader
          title={t('desk.clockIn.title')}
          onBack={navigation.goBack}
        />
      }>
      <ClockInProblem {...problemProps} />
      <QueryView query={staffQuery}>{renderStaff}</QueryView>
    </ScreenLayout>
  );
};

export default StaffClockInScreen;
