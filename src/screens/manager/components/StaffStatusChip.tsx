import {useTranslation} from 'react-i18next';
import type {Membership} from '../../../api/generatedApi';
import {StatusChip} from '../../../components/ui';
import {selectRotationEntry} from '../../../redux/board/selectors';
import {useAppSelector} from '../../../redux/store';
import RotationChip from '../../shared/rotation/RotationChip';
import {useIsInviteExpired} from '../useIsInviteExpired';

interface Props {
  member: Membership;
}

const StaffStatusChip = ({member}: Props) => {
  const {t} = useTranslation();
  const isExpired = useIsInviteExpired(member);
  const entry = useAppSelector(state => selectRotationEntry(state, member.id));

  if (member.status === 'inactive') {
    return (
      <StatusChip label={t('manage.staff.status.inactive')} tone="neutral" />
    );
  }
  if (entry || !member.inviteCode) {
    return <RotationChip entry={entry} />;
  }
  return isExpired ? (
    <StatusChip label={t('manage.staff.status.expired')} tone="error" />
  ) : (
    <StatusChip label={t('manage.staff.status.invited')} tone="brand" />
  );
};

export default StaffStatusChip;
