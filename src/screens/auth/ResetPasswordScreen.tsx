import KeyRound from 'lucide-react-native/icons/key-round';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type ResetPasswordRequest,
  useResetPasswordMutation,
} from '../../api/generatedApi';
import DiscardGuard from '../../components/DiscardGuard';
import {
  ActionButton,
  AppText,
  Notice,
  ScreenHeader,
  ScreenLayout,
} from '../../components/ui';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {startSession} from '../../redux/session/thunks';
import {useAppDispatch} from '../../redux/store';
import type {ScreenProps} from '../../types/navigation';
import {extractCode} from '../../utils/codes';
import AccountEmailInput from './components/AccountEmailInput';
import CodeInput from './components/CodeInput';
import FormCard from './components/FormCard';
import FormIntro from './components/FormIntro';
import PasswordInput from './components/PasswordInput';

const ResetPasswordScreen = ({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm<ResetPasswordRequest>({
    defaultValues: {email: route.params.email, signInCode: '', newPassword: ''},
  });
  const {submit, isSubmitting, formError, discardGuardProps} = useFormSubmit(
    form,
    {
      send: values =>
        resetPassword({
          resetPasswordRequest: {
            ...values,
            signInCode: extractCode(values.signInCode),
          },
        }).unwrap(),
      onSuccess: ({token}) => dispatch(startSession(token)),
      fieldByErrorCode: {INVALID_SIGN_IN_CODE: 'signInCode'},
    },
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('account.reset.title')}
          onBack={navigation.goBack}
        />
      }>
      <FormIntro
        icon={KeyRound}
        title={t('account.reset.heading')}
        message={t('account.reset.message')}
      />
      <FormCard>
        <AccountEmailInput
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('signInCode')}
        />
        <CodeInput
          control={form.control}
          name="signInCode"
          label={t('account.reset.code')}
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
          label={t('account.reset.submit')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </FormCard>
      <AppText variant="secondary" isCentered>
        {t('account.reset.managerHelp')}
      </AppText>
      <DiscardGuard {...discardGuardProps} />
    </ScreenLayout>
  );
};

export default ResetPasswordScreen;
