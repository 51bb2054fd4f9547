import Archive from 'lucide-react-native/icons/archive';
import UserX from 'lucide-react-native/icons/user-x';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  type DeleteAccountRequest,
  useDeleteAccountMutation,
} from '../../api/generatedApi';
import {
  ActionButton,
  ConfirmationModal,
  Notice,
  ScreenHeader,
  ScreenLayout,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {selectAccount} from '../../redux/session/selectors';
import {endSession} from '../../redux/session/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import FormCard from './components/FormCard';
import FormIntro from './components/FormIntro';
import PasswordInput from './components/PasswordInput';

const DeleteAccountScreen = ({navigation}: ScreenProps<'DeleteAccount'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm<DeleteAccountRequest>({defaultValues: {password: ''}});
  const {submit, formError} = useFormSubmit(form, {
    send: deleteAccountRequest =>
      deleteAccount({deleteAccountRequest}).unwrap(),
    onSuccess: () => dispatch(endSession('deleted')),
    fieldByErrorCode: {INVALID_CREDENTIALS: 'password'},
    messageByErrorCode: {INVALID_CREDENTIALS: t('account.wrongPassword')},
  });

  const requestConfirmation = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsConfirming(true);
  });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('account.delete.title')}
          onBack={navigation.goBack}
        />
      }>
      <FormIntro
        icon={UserX}
        tone="error"
        title={t('account.delete.heading')}
        message={t('account.delete.message')}
      />
      {account?.shop && (
        <Notice
          tone="neutral"
          icon={Archive}
          message={t('account.delete.shopKeepsHistory', {
            shopName: account.shop.name,
            displayName: account.membership?.displayName,
          })}
        />
      )}
      <FormCard>
        <PasswordInput
          control={form.control}
          name="password"
          label={t('account.password')}
          hint={t('account.delete.passwordHint')}
          onSubmitEditing={() => requestConfirmation()}
        />
        <Notice message={formError} />
        <ActionButton
          variant="danger"
          label={t('account.delete.title')}
          onPress={requestConfirmation}
        />
      </FormCard>
      <ConfirmationModal
        isVisible={isConfirming}
        title={t('account.delete.confirmTitle')}
        message={t('account.delete.confirmMessage', {
          email: account?.user.email,
        })}
        confirmLabel={t('account.delete.confirm')}
        dismissLabel={t('account.delete.dismiss')}
        onConfirm={submit}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenLayout>
  );
};

export default DeleteAccountScreen;
