import {useTranslation} from 'react-i18next';
import type {Membership} from '../../../api/generatedApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectShop} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';
import CodeSheet from './CodeSheet';

interface Props {
  invitee: Membership | undefined;
  isVisible: boolean;
  onClose: () => void;
}

const InviteCodeSheet = ({invitee, isVisible, onClose}: Props) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const shopName = useAppSelector(selectShop)?.name;
  if (!invitee?.inviteCode || !invitee.inviteExpiresAt) {
    return null;
  }
  const {displayName: name, email, inviteCode: code} = invitee;
  const time = formatDateTime(invitee.inviteExpiresAt);

  return (
    <CodeSheet
      isVisible={isVisible}
      title={t('manage.invite.title', {name})}
      instructions={t('manage.invite.instructions', {name, email, time})}
      code={code}
      shareText={t('manage.invite.shareText', {shopName, email, code})}
      onClose={onClose}
    />
  );
};

export default InviteCodeSheet;
