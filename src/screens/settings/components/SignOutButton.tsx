import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, ConfirmationModal} from '../../../components/ui';
import {selectOwnEntry} from '../../../redux/board/selectors';
import {signOut} from '../../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../../redux/store';

const SignOutButton = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isClockedIn = useAppSelector(state => !!selectOwnEntry(state));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionButton
        variant="secondary"
        icon={LogOut}
        label={t('common.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationModal
        isVisible={isConfirming}
        title={t('settings.signOut.title')}
        message={t(
          isClockedIn
            ? 'settings.signOut.stillClockedIn'
            : 'settings.signOut.message',
        )}
        confirmLabel={t('common.signOut')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default SignOutButton;
