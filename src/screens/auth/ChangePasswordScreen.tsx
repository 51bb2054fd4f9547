import Smartphone from 'lucide-react-native/icons/smartphone';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type ChangePasswordRequest,
  useChangePasswordMutation,
} from '../../api/generatedApi';
import DiscardGuard from '../../components/DiscardGuard';
import {
  ActionButton,
  Notice,
  ScreenHeader,
  ScreenLayout,
  useShowToast,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../types/navigation';
import FormCard from './components/FormCard';
import PasswordInput from './components/PasswordInput';

const ChangePasswordScreen = ({navigation}: ScreenProps<'ChangePassword'>) => {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm<ChangePasswordRequest>({
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const {submit, isSubmitting, formError, discardGuardProps} = useFormSubmit(
    form,
    {
      send: changePasswordRequest =>
        changePassword({changePasswordRequest}).unwrap(),
      onSuccess() {
        showToast({kind: 'success', text: t('account.changePassword.saved')});
        navigation.goBack();
      },
      fieldByErrorCode: {INVALID_CREDENTIALS: 'currentPassword'},
      messageByErrorCode: {INVALID_CREDENTIALS: t('account.wrongPassword')},
    },
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('account.changePassword.title')}
          onBack={navigation.goBack}
        />
      }>
      <FormCard>
        <PasswordInput
          control={form.control}
          name="currentPassword"
          label={t('account.currentPassword')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordInput
          control={form.control}
          name="newPassword"
          label={t('account.newPassword')}
          isNew
          onSubmitEditing={submit}
        />
        <Notice message={formError} />
        <ActionButton
          label={t('account.changePassword.submit')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </FormCard>
      <Notice
        tone="neutral"
        icon={Smartphone}
        message={t('account.changePassword.notice')}
      />
      <DiscardGuard {...discardGuardProps} />
    </ScreenLayout>
  );
};

export default ChangePasswordScreen;
