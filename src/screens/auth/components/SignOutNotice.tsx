import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/ui';
import {selectSignOutReason} from '../../../redux/session/selectors';
import {useAppSelector} from '../../../redux/store';

/** Explains why the previous session ended, unless the user signed out herself. */
const SignOutNotice = () => {
  const {t} = useTranslation();
  switch (useAppSelector(selectSignOutReason)) {
    case 'expired':
      return <Notice tone="warning" message={t('errors.UNAUTHENTICATED')} />;
    case 'deactivated':
      return (
        <Notice tone="warning" message={t('errors.MEMBERSHIP_INACTIVE')} />
      );
    case 'deleted':
      return (
        <Notice
          tone="success"
          icon={CircleCheck}
          message={t('account.delete.deleted')}
        />
      );
    default:
      return null;
  }
};

export default SignOutNotice;
