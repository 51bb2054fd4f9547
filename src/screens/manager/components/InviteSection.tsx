import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {
  type Membership,
  useIssueInviteCodeMutation,
} from '../../../api/generatedApi';
import {
  IconTile,
  ListCard,
  ListRow,
  Section,
  useSheetState,
} from '../../../components/ui';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRunAction} from '../../../hooks/useRunAction';
import {useIsInviteExpired} from '../useIsInviteExpired';
import InviteCodeSheet from './InviteCodeSheet';
import PendingRow from './PendingRow';

interface Props {
  member: Membership;
}

const InviteSection = ({member}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormatters();
  const runAction = useRunAction();
  const [issueInviteCode] = useIssueInviteCodeMutation();
  const sheet = useSheetState<Membership>();
  const isExpired = useIsInviteExpired(member);
  const openEmailForm = () => navigation.navigate('InviteStaff', {member});

  async function reissueCode() {
    const request = issueInviteCode({
      id: member.id,
      issueInviteCodeRequest: {},
    });
    if (await runAction(request)) {
      sheet.open(await request.unwrap());
    }
  }

  return (
    <Section title={t('manage.invite.section')}>
      {member.inviteExpiresAt ? (
        <ListCard>
          {!isExpired && (
            <ListRow
              leading={<IconTile icon={Ticket} />}
              title={t('manage.invite.show')}
              detail={t('manage.invite.validUntil', {
                time: formatDateTime(member.inviteExpiresAt),
              })}
              onPress={() => sheet.open(member)}
            />
          )}
          <PendingRow
            icon={RotateCw}
            title={t('manage.invite.reissue')}
            detail={t(
              isExpired
                ? 'manage.invite.expiredDetail'
                : 'manage.invite.reissueDetail',
            )}
            onPress={reissueCode}
          />
          <ListRow
            leading={<IconTile icon={Mail} />}
            title={t('manage.invite.changeEmail')}
            onPress={openEmailForm}
          />
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Smartphone} />}
            title={t('manage.invite.start')}
            detail={t('manage.invite.startDetail')}
            onPress={openEmailForm}
          />
        </ListCard>
      )}
      <InviteCodeSheet
        invitee={sheet.item}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      />
    </Section>
  );
};

export default InviteSection;
