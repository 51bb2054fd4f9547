import {useNavigation} from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TicketX from 'lucide-react-native/icons/ticket-x';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {
  type Membership,
  useRemoveStaffMutation,
  useUpdateStaffMutation,
  useWithdrawInviteMutation,
} from '../../../api/generatedApi';
import {
  ConfirmationModal,
  IconTile,
  ListCard,
  ListRow,
  Section,
  useSheetState,
} from '../../../components/ui';
import {useRunAction} from '../../../hooks/useRunAction';
import {selectActiveTurn} from '../../../redux/board/selectors';
import {selectMembershipId} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import {
  canIssueSignInCode,
  listStaffActions,
  type StaffAction,
} from '../staffRules';
import SignInCodeRow from './SignInCodeRow';

const APPEARANCES = {
  promote: {icon: ShieldCheck, tone: 'brand'},
  demote: {icon: ShieldOff, tone: 'brand'},
  reactivate: {icon: CirclePlay, tone: 'success'},
  deactivate: {icon: CirclePause, tone: 'error'},
  withdraw: {icon: TicketX, tone: 'error'},
  remove: {icon: UserX, tone: 'error'},
} as const;

const UPDATES = {
  promote: {role: 'manager'},
  demote: {role: 'technician'},
  reactivate: {status: 'active'},
  deactivate: {status: 'inactive'},
} as const;

interface Props {
  member: Membership;
}

const AccessSection = ({member}: Props) => {
  const {id, displayName: name} = member;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isSelf = useAppSelector(selectMembershipId) === id;
  const hasActiveTurn = useAppSelector(state => !!selectActiveTurn(state, id));
  const [updateStaff] = useUpdateStaffMutation();
  const [removeStaff] = useRemoveStaffMutation();
  const [withdrawInvite] = useWithdrawInviteMutation();
  const confirmation = useSheetState<StaffAction>();

  function sendAction(action: StaffAction) {
    switch (action) {
      case 'remove':
        return removeStaff({id});
      case 'withdraw':
        return withdrawInvite({id});
      default:
        return updateStaff({id, updateStaffRequest: UPDATES[action]});
    }
  }

  async function performAction(action: StaffAction) {
    // Withdrawing an invitee's invite also removes her.
    const isRemoval = action === 'remove' || member.status === 'invited';
    const isSuccess = await runAction(
      sendAction(action),
      t(`manage.actions.${action}.success`, {name}),
    );
    if (isSuccess && isRemoval) {
      navigation.goBack();
    }
  }

  function renderConfirmation(action: StaffAction) {
    const isTurnCancelled =
      hasActiveTurn && (action === 'deactivate' || action === 'remove');
    const paragraphs = [
      t(`manage.actions.${action}.message`, {name}),
      ...(isTurnCancelled ? [t('manage.actions.turnWarning', {name})] : []),
    ];
    return (
      <ConfirmationModal
        isVisible={confirmation.isVisible}
        title={t(`manage.actions.${action}.title`, {name})}
        message={paragraphs.join('\n\n')}
        confirmLabel={t(`manage.actions.${action}.label`)}
        isDestructive={APPEARANCES[action].tone === 'error'}
        onConfirm={() => performAction(action)}
        onClose={confirmation.close}
      />
    );
  }

  return (
    <Section title={t('manage.staff.access')}>
      <ListCard>
        {canIssueSignInCode(member) && <SignInCodeRow member={member} />}
        {listStaffActions(member, isSelf).map(action => (
          <ListRow
            key={action}
            leading={<IconTile {...APPEARANCES[action]} />}
            title={t(`manage.actions.${action}.label`)}
            detail={t(`manage.actions.${action}.detail`)}
            onPress={() => confirmation.open(action)}
          />
        ))}
      </ListCard>
      {confirmation.item && renderConfirmation(confirmation.item)}
    </Section>
  );
};

export default AccessSection;
